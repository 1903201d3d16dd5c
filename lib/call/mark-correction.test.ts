import { markCorrection } from "./mark-correction";

const signsByChange = { none: "", removed: "-", added: "+" };

test.each([
  ["quiero un otro té", "quiero otro té", ["Quiero", "-un", "otro té"]],
  ["¿Puedo pago con tarjeta?", "¿Puedo pagar con tarjeta?", ["¿Puedo", "-pago", "+pagar", "con tarjeta?"]],
  ["is a good movie", "it is a good movie", ["+It", "is a good movie"]],
  ["he don't like it", "he doesn't like it", ["He", "-don't", "+doesn't", "like it"]],
  ["ayer hable con ella", "ayer hablé con ella", ["Ayer", "-hable", "+hablé", "con ella"]],
  ["soy bien gracias", "Estoy bien, gracias.", ["-Soy", "+Estoy", "bien, gracias."]],
  ["I speak english", "I speak English", ["I speak", "-english", "+English"]],
])("marks the change from %j to %j", (originalText, correctedText, expected) => {
  const segments = markCorrection({ originalText, correctedText });

  expect(segments.map(({ change, text }) => signsByChange[change] + text)).toEqual(expected);
});
