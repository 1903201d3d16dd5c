import type { en } from "../en";

export const legal: typeof en.legal = {
  summaryTitle: "En resumen",
  terms: {
    title: "Condiciones de uso",
    summary: [
      "La suscripción se renueva hasta que la canceles en tu tienda de apps.",
      "Las palabras que añades siguen siendo tuyas.",
      "Luna es un programa y puede equivocarse.",
    ],
    sections: [
      {
        heading: "Tu cuenta",
        body: "Dilo es para tu aprendizaje personal. Al crear una cuenta, aceptas estas condiciones. Usa un correo al que tengas acceso y no compartas tu contraseña. Si en tu país aún no tienes edad para aceptarlas, consulta antes a tu madre, padre o tutor legal.",
      },
      {
        heading: "Uso gratuito",
        body: "Sin suscripción puedes estudiar una colección de Dilo y unas pocas palabras propias, y hacer una llamada corta. La suscripción desbloquea todo lo demás.",
      },
      {
        heading: "Pruebas y suscripciones",
        body: "App Store o Google Play te cobra el precio que ves antes de confirmar. La prueba gratis pasa a ser un plan de pago, y el plan se renueva cada mes o cada año, salvo que canceles al menos 24 horas antes de que termine. Una suscripción desbloquea una sola cuenta de Dilo.",
      },
      {
        heading: "Cancelación y reembolsos",
        body: "Cancela o pide un reembolso en tu tienda de apps. Eliminar la app o tu cuenta no cancela la suscripción. Si cancelas, mantienes el acceso hasta el final del periodo pagado. Después vuelven los límites gratuitos, y conservas tus palabras y tu progreso.",
      },
      {
        heading: "Tus palabras",
        body: "Lo que añades, importas o dices sigue siendo tuyo. Nos permites guardarlo y procesarlo solo para ofrecerte Dilo. Importa únicamente material que tengas derecho a usar.",
      },
      {
        heading: "Luna y nuestro contenido",
        body: "Luna es una tutora automática, no una persona. Sus frases y las colecciones de Dilo las ha escrito un modelo de IA, y las traducciones, las correcciones y el reconocimiento de voz pueden fallar. Las llamadas son prácticas: no ofrecen consejo médico, legal ni profesional.",
      },
      {
        heading: "Uso responsable",
        body: "No uses Dilo para incumplir la ley, acceder a datos de otras personas o sobrecargar el servicio. Podemos limitar o cerrar las cuentas que lo hagan.",
      },
      {
        heading: "Disponibilidad",
        body: "Las llamadas, las búsquedas y la sincronización necesitan conexión. Ofrecemos Dilo tal cual: puede cambiar o no estar disponible en algún momento. Nada de esto limita tus derechos como consumidor.",
      },
    ],
  },
  privacy: {
    title: "Política de privacidad",
    summary: [
      "Guardamos la transcripción de las llamadas, pero nunca el audio de tu voz.",
      "Dilo no tiene anuncios ni rastreadores, y no vendemos tus datos.",
      "Puedes eliminar tu cuenta en Ajustes cuando quieras.",
    ],
    sections: [
      {
        heading: "Tu cuenta",
        body: "Guardamos tu correo, un hash irreversible de tu contraseña, tus idiomas, tu nivel y tus ajustes. Solo te escribimos para restablecer la contraseña y para avisarte de que la prueba gratis está a punto de terminar.",
      },
      {
        heading: "Tu aprendizaje",
        body: "Tus colecciones, palabras, repasos y totales diarios se guardan en tu teléfono y en nuestro servidor, para que los tengas también en otro teléfono. Además, guardamos el audio de pronunciación que generamos para ti.",
      },
      {
        heading: "Llamadas",
        body: "Dilo solo usa el micrófono durante una llamada. Tu voz se envía a nuestro servidor, se convierte en texto y se descarta. Guardamos la transcripción, las correcciones y las palabras que usaste, junto con la hora, la duración, la situación y los objetivos de la llamada. Luna también recuerda tu trabajo, tu mascota, tu afición y lo que sueles pedir si se lo cuentas; puedes verlo y borrarlo en Ajustes. Para redactar las respuestas de Luna, podemos pasar ese texto a un modelo de lenguaje que alojamos nosotros.",
      },
      {
        heading: "Compras",
        body: "Apple o Google gestiona el pago, así que nunca vemos tu tarjeta. Verificamos el recibo de la tienda y guardamos el identificador de compra, el plan y las fechas.",
      },
      {
        heading: "Recordatorios y widget",
        body: "Ambos se preparan en tu teléfono. Muestran una palabra y su traducción, que puede leer cualquiera que vea tu pantalla bloqueada.",
      },
      {
        heading: "Datos técnicos",
        body: "Nuestro servidor registra el tipo, la hora y el resultado de cada solicitud, con el identificador de tu cuenta. Los registros no contienen contraseñas ni transcripciones. Para evitar abusos, contamos durante menos de un día los intentos de registro, inicio de sesión y cambio de contraseña por dirección IP y correo.",
      },
      {
        heading: "Quién más los trata",
        body: "Solo los proveedores que alojan nuestro servidor y envían nuestros correos, y tu tienda de apps para las compras.",
      },
      {
        heading: "Cerrar sesión y eliminar",
        body: "Al cerrar sesión, tus palabras se quedan en el teléfono para cuando vuelvas. Al eliminar tu cuenta, borramos tus datos de nuestro servidor y del teléfono desde el que lo haces. En cualquier otro teléfono, desinstala Dilo para borrar su copia.\n\nSi te suscribiste, queda un registro anónimo de la compra: el identificador de la tienda, el plan y las fechas, sin vínculo con tu cuenta. Sirve para que puedas restaurar la suscripción y para que los reembolsos sigan vigentes.",
      },
    ],
  },
};
