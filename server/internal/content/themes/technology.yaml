titles:
  en: Technology
  es: Tecnología
picture: laptop
hue: cyan
level: B1
position: 90
entries:
  - key: computer
    level: A1
    picture: laptop
    en:
      term: computer
      example: I work on a computer.
      definition: an electronic machine that runs programs
    es:
      term: el ordenador / la computadora
      example: Trabajo con un ordenador.
      definition: máquina electrónica que ejecuta programas
    translations: { fr: l'ordinateur, de: der Computer, it: il computer, pt: o computador }
  - key: phone
    level: A1
    picture: telephone
    en:
      term: phone / telephone
      example: Where is my phone?
      definition: a device for talking to people far away
    es:
      term: el teléfono
      example: ¿Dónde está mi teléfono?
      definition: aparato para hablar con alguien que está lejos
    translations: { fr: le téléphone, de: das Telefon, it: il telefono, pt: o telefone }
  - key: photo
    level: A1
    en:
      term: photo
      example: Can you take a photo of us?
      definition: a picture made with a camera
    es:
      term: la foto
      example: ¿Nos haces una foto?
      definition: imagen hecha con una cámara
    translations: { fr: la photo, de: das Foto, it: la foto, pt: a foto }
  - key: message
    level: A2
    picture: speech-balloon
    en:
      term: message
      example: Send me a message later.
      definition: a short text that you send to someone
    es:
      term: el mensaje
      example: Mándame un mensaje luego.
      definition: texto corto que envías a alguien
    translations: { fr: le message, de: die Nachricht, it: il messaggio, pt: a mensagem }
  - key: screen
    level: A2
    en:
      term: screen
      example: The screen is broken.
      definition: the flat part of a device that shows pictures
    es:
      term: la pantalla
      example: La pantalla está rota.
      definition: parte de un aparato donde se ven las imágenes
    translations: { fr: l'écran, de: der Bildschirm, it: lo schermo, pt: a tela }
  - key: password
    level: A2
    en:
      term: password
      example: I forgot my password.
      definition: a secret code that lets you into an account
    es:
      term: la contraseña
      example: He olvidado mi contraseña.
      definition: clave secreta para entrar en una cuenta
    translations: { fr: le mot de passe, de: das Passwort, it: la password, pt: a senha }
  - key: email
    level: A2
    picture: e-mail
    en:
      term: email
      example: I'll send you an email.
      definition: a letter sent over the internet
    es:
      term: el correo electrónico
      example: Te mando un correo electrónico.
      definition: carta que se envía por internet
    translations: { fr: l'e-mail, de: die E-Mail, it: l'e-mail, pt: o e-mail }
  - key: turn_off
    level: A2
    en:
      term: to turn off
      example: Remember to turn off the TV.
      definition: to stop a machine or a light
    es:
      term: apagar
      example: Recuerda apagar la tele.
      definition: hacer que un aparato o una luz deje de funcionar
    translations: { fr: éteindre, de: ausschalten, it: spegnere, pt: desligar }
  - key: keyboard
    level: A2
    picture: keyboard
    en:
      term: keyboard
      example: I spilled tea on the keyboard.
      definition: the set of buttons that you type on
    es:
      term: el teclado
      example: Se me cayó té en el teclado.
      definition: conjunto de botones para escribir en un ordenador
    translations: { fr: le clavier, de: die Tastatur, it: la tastiera, pt: o teclado }
  - key: download
    level: B1
    en:
      term: to download
      example: You can download the map for free.
      definition: to copy something from the internet to your device
    es:
      term: descargar
      example: Puedes descargar el mapa gratis.
      definition: copiar algo de internet a tu aparato
    translations: { fr: télécharger, de: herunterladen, it: scaricare, pt: baixar }
  - key: file
    level: B1
    picture: page-facing-up
    en:
      term: file
      example: I can't open this file.
      definition: a document stored on a computer
    es:
      term: el archivo
      example: No puedo abrir este archivo.
      definition: documento guardado en un ordenador
    translations: { fr: le fichier, de: die Datei, it: il file, pt: o arquivo }
  - key: charger
    level: B1
    en:
      term: charger
      example: Can I borrow your charger?
      definition: a device that puts power into a battery
    es:
      term: el cargador
      example: ¿Me prestas tu cargador?
      definition: aparato que da energía a una batería
    translations: { fr: le chargeur, de: das Ladegerät, it: il caricabatterie, pt: o carregador }
  - key: delete
    level: B1
    picture: wastebasket
    en:
      term: to delete
      example: I need to delete some videos.
      definition: to remove something written or stored
    es:
      term: borrar
      example: Tengo que borrar algunos vídeos.
      definition: quitar algo escrito o guardado
    translations: { fr: supprimer, de: löschen, it: cancellare, pt: apagar }
  - key: link
    level: B1
    picture: link
    en:
      term: link
      example: Click on the link below.
      definition: text that takes you to another web page
    es:
      term: el enlace
      example: Haz clic en el enlace de abajo.
      definition: texto que te lleva a otra página web
    translations: { fr: le lien, de: der Link, it: il link, pt: o link }
  - key: network
    level: B1
    en:
      term: network
      example: The office network is down.
      definition: a group of connected computers
    es:
      term: la red
      example: La red de la oficina no funciona.
      definition: conjunto de ordenadores conectados
    translations: { fr: le réseau, de: das Netzwerk, it: la rete, pt: a rede }
  - key: backup
    level: B2
    en:
      term: backup
      example: Make a backup before you start.
      definition: a spare copy of data in case it is lost
    es:
      term: la copia de seguridad / el respaldo
      example: Haz una copia de seguridad antes de empezar.
      definition: duplicado de los datos por si se pierden
    translations: { fr: la sauvegarde, de: die Sicherungskopie, it: il backup, pt: o backup }
  - key: update
    level: B2
    en:
      term: to update
      example: You should update the app.
      definition: to bring something to its newest version
    es:
      term: actualizar
      example: Deberías actualizar la aplicación.
      definition: poner algo en su versión más reciente
    translations: { fr: mettre à jour, de: aktualisieren, it: aggiornare, pt: atualizar }
  - key: device
    level: B2
    en:
      term: device
      example: It works on any device.
      definition: a piece of electronic equipment
    es:
      term: el dispositivo
      example: Funciona en cualquier dispositivo.
      definition: aparato electrónico con una función concreta
    translations: { fr: l'appareil, de: das Gerät, it: il dispositivo, pt: o dispositivo }
  - key: privacy
    level: B2
    en:
      term: privacy
      example: Check your privacy settings.
      definition: the right to keep personal matters to yourself
    es:
      term: la privacidad
      example: Revisa tus ajustes de privacidad.
      definition: derecho a que lo personal no se haga público
    translations: { fr: la vie privée, de: die Privatsphäre, it: la privacy, pt: a privacidade }
  - key: wireless
    level: B2
    picture: wireless
    en:
      term: wireless
      example: I bought a wireless mouse.
      definition: working without cables
    es:
      term: inalámbrico
      example: Compré un ratón inalámbrico.
      definition: que funciona sin cables
    translations: { fr: sans fil, de: kabellos, it: senza fili, pt: sem fio }
  - key: storage
    level: B2
    en:
      term: storage
      example: My phone has run out of storage.
      definition: space for keeping data
    es:
      term: el almacenamiento
      example: Mi móvil se ha quedado sin almacenamiento.
      definition: espacio para guardar datos
    translations: { fr: le stockage, de: der Speicher, it: l'archiviazione, pt: o armazenamento }
  - key: encryption
    level: C1
    en:
      term: encryption
      example: Encryption protects your conversations.
      definition: turning data into a code that others cannot read
    es:
      term: el cifrado
      example: El cifrado protege tus conversaciones.
      definition: conversión de datos en un código ilegible para otros
    translations: { fr: le chiffrement, de: die Verschlüsselung, it: la crittografia, pt: a criptografia }
  - key: bias
    level: C1
    en:
      term: bias
      example: The algorithm reflects the bias in its data.
      definition: an unfair tendency to favor one side
    es:
      term: el sesgo
      example: El algoritmo refleja el sesgo de sus datos.
      definition: tendencia que inclina injustamente un resultado
    translations: { fr: le biais, de: die Verzerrung, it: la distorsione, pt: o viés }
  - key: obsolete
    level: C1
    en:
      term: obsolete
      example: This model will be obsolete within five years.
      definition: no longer useful because something newer exists
    es:
      term: obsoleto
      example: Este modelo quedará obsoleto en cinco años.
      definition: que ya no sirve porque existe algo más moderno
    translations: { fr: obsolète, de: veraltet, it: obsoleto, pt: obsoleto }
  - key: surveillance
    level: C1
    en:
      term: surveillance
      example: Mass surveillance raises ethical questions.
      definition: the close watching of people or places
    es:
      term: la vigilancia
      example: La vigilancia masiva plantea dilemas éticos.
      definition: observación continua de personas o lugares
    translations: { fr: la surveillance, de: die Überwachung, it: la sorveglianza, pt: a vigilância }
  - key: milestone
    level: C1
    en:
      term: milestone
      example: The launch was a milestone for the industry.
      definition: an event that marks an important step forward
    es:
      term: el hito
      example: El lanzamiento marcó un hito en el sector.
      definition: hecho que señala un avance importante
    translations: { fr: le jalon, de: der Meilenstein, it: la pietra miliare, pt: o marco }
  - key: ubiquitous
    level: C2
    en:
      term: ubiquitous
      example: Targeted advertising has become ubiquitous.
      definition: seeming to be everywhere at once
    es:
      term: omnipresente
      example: La publicidad personalizada se ha vuelto omnipresente.
      definition: que parece estar en todas partes
    translations: { fr: omniprésent, de: allgegenwärtig, it: onnipresente, pt: onipresente }
  - key: advent
    level: C2
    en:
      term: advent
      example: The advent of the internet transformed journalism.
      definition: the arrival of an important invention or era
    es:
      term: el advenimiento
      example: El advenimiento de internet transformó el periodismo.
      definition: llegada de una época o de un hecho importante
    translations: { fr: l'avènement, de: das Aufkommen, it: l'avvento, pt: o advento }
  - key: nascent
    level: C2
    en:
      term: nascent
      example: Quantum computing is still a nascent industry.
      definition: just beginning to develop
    es:
      term: incipiente
      example: La computación cuántica es aún una industria incipiente.
      definition: que apenas empieza a desarrollarse
    translations: { fr: naissant, de: aufkeimend, it: nascente, pt: incipiente }
  - key: inscrutable
    level: C2
    en:
      term: inscrutable
      example: The system is inscrutable even to its designers.
      definition: impossible to interpret or understand
    es:
      term: impenetrable
      example: El sistema resulta impenetrable hasta para sus creadores.
      definition: imposible de averiguar o comprender
    translations: { fr: impénétrable, de: unergründlich, it: imperscrutabile, pt: inescrutável }
