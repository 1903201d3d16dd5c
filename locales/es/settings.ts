import type { en } from "../en";

export const settings: typeof en.settings = {
  statuses: {
    none: {
      title: "Plan gratuito",
      message: "Un tema, {{ownWordCount}} palabras propias y una llamada de {{trialCallMinutes}} minutos",
    },
    trial: { title: "Prueba gratis", message: "Acceso total hasta el {{date, datetime(day: numeric; month: long)}}" },
    active: { title: "Suscripción activa", message: "Pagada hasta el {{date, datetime(dateStyle: long)}}" },
    expired: { title: "Tu plan ha terminado", message: "Tus palabras y tu progreso siguen aquí." },
    unconfirmed: {
      title: "Revisemos tu plan",
      message: "Llevamos una semana sin poder confirmarlo. Conéctate para volver a desbloquearlo todo.",
    },
  },
  seePlans: "Ver planes",
  learning: "Aprendizaje",
  targetLang: "Aprendo",
  targetLangNote: "Al cambiar, conservas tus palabras y tu progreso de cada idioma.",
  nativeLang: "Lengua materna",
  level: "Nivel",
  voice: {
    title: "Voz de Luna",
    instruction: "Toca una voz para oírla. Puedes instalar voces más naturales en los ajustes de voz del teléfono.",
    unnamed: "Voz {{number}}",
    onPhone: "En este teléfono",
    server: "Estándar",
    serverNote: "La voz de Escuchar y de las descargas",
    accents: {
      "en-US": "Estados Unidos",
      "en-GB": "Reino Unido",
      "en-AU": "Australia",
      "en-IE": "Irlanda",
      "en-IN": "India",
      "en-ZA": "Sudáfrica",
      "es-ES": "España",
      "es-MX": "México",
      "es-US": "Latinoamérica",
      "es-AR": "Argentina",
      "es-CO": "Colombia",
      "es-CL": "Chile",
    },
  },
  preferences: "Preferencias",
  appearance: "Aspecto",
  appearances: { system: "Sistema", light: "Claro", dark: "Oscuro" },
  subscription: "Suscripción",
  manageSubscription: "Gestionar suscripción",
  restore: "Restaurar compras",
  restoring: "Consultando la tienda…",
  account: "Cuenta",
  sync: {
    title: "Sincronización",
    syncing: "Sincronizando…",
    upToDate: "Todo está al día",
    pending_one: "{{count}} cambio pendiente",
    pending_other: "{{count, number}} cambios pendientes",
    offline: "En pausa: no hay conexión",
    failed: "Ha fallado. Toca para reintentar.",
    rejected: {
      wordLimit_one:
        "{{count}} palabra supera el límite gratuito y solo está en este teléfono. Suscríbete o elimina una.",
      wordLimit_other:
        "{{count, number}} palabras superan el límite gratuito y solo están en este teléfono. Suscríbete o elimina algunas.",
      collectionLimit_one:
        "{{count}} colección supera el límite gratuito y solo está en este teléfono. Suscríbete para sincronizarla.",
      collectionLimit_other:
        "{{count, number}} colecciones superan el límite gratuito y solo están en este teléfono. Suscríbete para sincronizarlas.",
      quota_one: "Tu cuenta no tiene más espacio. {{count}} cambio se queda en este teléfono.",
      quota_other: "Tu cuenta no tiene más espacio. {{count, number}} cambios se quedan en este teléfono.",
      unexpected_one: "{{count}} cambio no se ha podido guardar en tu cuenta. Sigue en este teléfono.",
      unexpected_other: "{{count, number}} cambios no se han podido guardar en tu cuenta. Siguen en este teléfono.",
    },
  },
  signOut: {
    title: "¿Cerrar sesión?",
    message: "Tus palabras y tu progreso están guardados en tu cuenta.",
    warning_one:
      "Hay {{count}} cambio sin sincronizar. Se quedará solo en este teléfono hasta que vuelvas a iniciar sesión aquí y se sincronice.",
    warning_other:
      "Hay {{count, number}} cambios sin sincronizar. Se quedarán solo en este teléfono hasta que vuelvas a iniciar sesión aquí y se sincronicen.",
    action: "Cerrar sesión",
    actionWithWarning: "Cerrar sesión igualmente",
  },
  deletion: {
    title: "Eliminar cuenta",
    heading: "No se puede deshacer",
    subscriptionWarning:
      "Eliminar tu cuenta no cancela la suscripción. Cancélala por separado en App Store o Google Play.",
    dataTitle: "Qué eliminamos",
    data: {
      account: "Tu cuenta, {{email}}",
      words: "Tus colecciones, palabras y progreso",
      calls: "Tus llamadas y sus transcripciones",
      phone: "Tus datos y descargas de este teléfono",
    },
    confirmationWord: "ELIMINAR",
    confirmationLabel: "Escribe {{word}} para confirmar",
    action: "Eliminar mi cuenta",
    done: "Tu cuenta se ha eliminado.",
  },
  about: "Información",
  version: "Dilo {{version}}",
  credits: {
    title: "Créditos",
    contentTitle: "Nuestro contenido",
    contentMessage:
      "Las colecciones, el diccionario básico y las frases de Luna los ha escrito un modelo de IA. Ningún hablante nativo los ha revisado, así que puede haber errores. El resto se lo debemos a estas personas.",
    groups: { dictionaries: "Diccionarios", audio: "Voz y música", design: "Diseño" },
    descriptions: {
      apertium: "Traducciones y formas de las palabras",
      freedict: "Traducciones a las lenguas maternas",
      wordnet: "Definiciones y ejemplos en inglés",
      vosk: "Reconocimiento de voz en las llamadas",
      espeak: "Síntesis de voz",
      fluid: "Los instrumentos de la música del modo Escuchar",
      inter: "La tipografía",
      ionicons: "Los iconos",
      fluentEmoji: "Las ilustraciones",
    },
    license: "Licencia: {{license}}",
  },
};
