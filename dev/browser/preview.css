/* A phone draws no focus ring: TextField colors its own border, and a hidden control takes no focus. */
input:focus,
textarea:focus,
[aria-hidden="true"]:focus {
  outline: none;
}
