es:
  mediano: medium
