package mail

import (
	"fmt"
	"time"

	"dilo.app/server/api"
)

// Message is a plain-text email.
type Message struct {
	Subject string
	Body    string
}

var passwordResetTemplates = map[api.TargetLanguage]Message{
	api.TargetLanguageEn: {
		Subject: "Your Dilo password reset code",
		Body: `Enter this code in Dilo to choose a new password:

%s

It works for %.0f minutes. If you didn't ask for it, you can ignore this email: your password stays the same.
`,
	},
	api.TargetLanguageEs: {
		Subject: "Tu código para cambiar la contraseña de Dilo",
		Body: `Escribe este código en Dilo para elegir una contraseña nueva:

%s

Es válido durante %.0f minutos. Si no lo has pedido, ignora este correo: tu contraseña no cambiará.
`,
	},
}

var trialReminders = map[api.TargetLanguage]Message{
	api.TargetLanguageEn: {
		Subject: "Your Dilo trial ends soon",
		Body: `Your free trial of Dilo ends within two days. Unless you've cancelled, your subscription starts then.

To avoid the charge, cancel in the App Store or Google Play at least 24 hours before the trial ends. Your words and progress stay in your account either way.
`,
	},
	api.TargetLanguageEs: {
		Subject: "Tu prueba de Dilo termina pronto",
		Body: `Tu prueba gratuita de Dilo termina en menos de dos días. Si no la has cancelado, tu suscripción empezará entonces.

Para evitar el cobro, cancélala en el App Store o en Google Play al menos 24 horas antes de que termine. Tus palabras y tu progreso seguirán en tu cuenta.
`,
	},
}

// ComposePasswordReset returns the message that carries a reset code.
func ComposePasswordReset(lang api.TargetLanguage, code string, lifetime time.Duration) Message {
	template := passwordResetTemplates[lang]
	return Message{Subject: template.Subject, Body: fmt.Sprintf(template.Body, code, lifetime.Minutes())}
}

// ComposeTrialReminder returns the message that announces the end of a trial.
func ComposeTrialReminder(lang api.TargetLanguage) Message {
	return trialReminders[lang]
}
