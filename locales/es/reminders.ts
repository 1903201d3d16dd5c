import type { en } from "../en";

export const reminders: typeof en.reminders = {
  title: "Recordatorio diario",
  off: "No",
  description: "Una palabra al día, y solo cuando tengas algo que repasar.",
  notificationTitle: "¿Recuerdas «{{term}}»?",
  sampleTitle: "Una palabra para repasar",
  sampleBody: "Aquí verás su traducción.",
  time: "Hora del recordatorio",
  changeTime: "{{time}}, cambiar la hora",
  presets: "Momento del día",
  morning: "Mañana",
  midday: "Mediodía",
  evening: "Tarde",
  turnOn: "Activar recordatorio",
  turnOff: "Desactivar recordatorio",
  notAllowed: "Notificaciones desactivadas",
  notAllowedMessage: "Permite las notificaciones de Dilo en los ajustes del teléfono para recibir tu recordatorio.",
  openSettings: "Abrir ajustes del teléfono",
};
