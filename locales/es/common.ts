import type { en } from "../en";

export const common: typeof en.common = {
  back: "Atrás",
  close: "Cerrar",
  cancel: "Cancelar",
  continue: "Continuar",
  done: "Listo",
  save: "Guardar",
  retry: "Reintentar",
  loading: "Cargando",
  slowSync: "Descargando tus palabras. Solo tarda tanto la primera vez.",
  errorTitle: "No ha funcionado",
  offline: "Sin conexión. Se sincronizará después.",
  homeTab: "Inicio",
  collectionsTab: "Colecciones",
  progressTab: "Progreso",
  settingsTab: "Ajustes",
  newCall: "Nueva llamada",
  playAudio: "Escuchar {{text}}",
  wordCount_one: "{{count}} palabra",
  wordCount_other: "{{count, number}} palabras",
};
