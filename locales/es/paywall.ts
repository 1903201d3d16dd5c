import type { en } from "../en";

export const paywall: typeof en.paywall = {
  title: "Desbloquea\ntodo Dilo",
  trialTitle: "Pruébalo todo\ngratis {{trialDays}} días",
  reasons: {
    wordLimit: "Ya tienes tus {{ownWordCount}} palabras gratis.",
    import: "Importar palabras requiere un plan.",
    listen: "El modo Escuchar requiere un plan.",
    download: "Las descargas requieren un plan.",
    widget: "El widget requiere un plan.",
  },
  lockedWords_one: "{{count}} palabra requiere suscripción",
  lockedWords_other: "{{count, number}} palabras requieren suscripción",
  lockedWordsMessage: "Tus palabras y tu progreso siguen guardados.",
  benefits: {
    calls: { title: "Llamadas con Luna", details: "27 misiones y charla libre" },
    words: { title: "Una lección cada día", details: "Más de 80 temas, o tus palabras" },
    extras: { title: "Aprende donde sea", details: "Audio, descargas y widget" },
  },
  timeline: { day: "Día {{day}}", access: "Acceso total", reminder: "Te avisamos", charge: "Primer cobro" },
  trialUsed: "Ya has usado tu prueba gratis, así que tu plan empieza hoy.",
  plan: "Plan",
  plans: {
    month: { name: "Mensual", frequency: "al mes" },
    year: { name: "Anual", frequency: "al año" },
  },
  saving: "Ahorra un {{percent}} %",
  freePlan: "Sin plan tienes un tema, {{ownWordCount}} palabras propias y una llamada de {{trialCallMinutes}} minutos.",
  startTrial: "Empezar prueba gratis",
  subscribe: "Suscribirme",
  chargeAfterTrial:
    "Después, {{price}} {{frequency}} desde el {{date, datetime(day: numeric; month: long)}}. Renovación automática hasta que canceles.",
  chargeToday: "{{price}} {{frequency}} a partir de hoy. Renovación automática hasta que canceles.",
  restore: "Restaurar",
  offline: "Conéctate a internet para suscribirte.",
  unavailableTitle: "La tienda no responde",
  unavailableMessage: "Ahora no podemos mostrar los planes. Revisa tu conexión y vuelve a intentarlo.",
  outcomes: {
    subscribed: "Tu suscripción está activa y lo tienes todo desbloqueado.",
    pending: "Tu compra está pendiente de aprobación. Tendrás acceso cuando la tienda la confirme.",
    cancelled: "Compra cancelada. No se te ha cobrado nada.",
    failed: "La compra no se ha completado. Revisa tu método de pago y vuelve a intentarlo.",
    delayed: "Seguimos esperando a la tienda. Tendrás acceso en cuanto confirme tu plan.",
    unconfirmed:
      "Tu compra está a salvo, pero falta confirmarla. Toca Restaurar, o lo haremos cuando vuelvas a abrir Dilo.",
    nothingToRestore: "Nada que restaurar. Esta cuenta de la tienda no tiene una suscripción activa.",
  },
  successTitle: "¡Todo listo!",
  trialStarted:
    "Tu prueba gratis dura hasta el {{date, datetime(day: numeric; month: long)}}. Te avisaremos por correo antes de que termine.",
};
