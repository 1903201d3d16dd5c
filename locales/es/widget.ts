import type { en } from "../en";

export const widget: typeof en.widget = {
  title: "Widget",
  appName: "Dilo",
  dueCount_one: "{{count}} pendiente",
  dueCount_other: "{{count}} pendientes",
  cappedDueCount: "{{maxCount}}+ pendientes",
  nothingDue: { title: "Nada pendiente.", hint: "Estás al día" },
  locked: { title: "Tus palabras, aquí", hint: "Requiere suscripción" },
  signedOut: { title: "Tus palabras, aquí", hint: "Inicia sesión para empezar" },
  preview: "Vista previa del widget: {{title}}, {{subtitle}}",
  collection: "Colección",
  allCollections: "Todas las colecciones",
  instructionsTitle: "Cómo añadirlo",
  placement: "Dónde mostrar el widget",
  lockScreen: "Bloqueo",
  homeScreen: "Inicio",
  instructions: {
    iosLockScreen: {
      open: "Mantén pulsada la pantalla de bloqueo.",
      browse: "Toca Personalizar y luego Añadir widgets.",
      add: "Elige Dilo y toca el widget.",
    },
    iosHomeScreen: {
      open: "Mantén pulsada la pantalla de inicio.",
      browse: "Toca Editar y luego Añadir widget.",
      add: "Elige Dilo y añade el widget.",
    },
    androidHomeScreen: {
      open: "Mantén pulsada la pantalla de inicio.",
      browse: "Toca Widgets y busca Dilo.",
      add: "Arrastra el widget adonde quieras.",
    },
  },
};
