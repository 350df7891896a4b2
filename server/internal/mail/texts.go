package mail

import "wegbuch/server/api"

// signInText holds format strings. The subject takes the code; the body takes the code and its lifetime in minutes.
type signInText struct{ subject, body string }

var signInTexts = map[api.SignInCodeRequestLanguage]signInText{
	api.SignInCodeRequestLanguageDe: {
		subject: "%s ist dein Anmeldecode für Wegbuch",
		body: `Hallo,

mit diesem Code meldest du dich bei Wegbuch an:

%s

Er gilt %d Minuten und kann nur einmal verwendet werden. Gib ihn nicht weiter.

Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.
`,
	},
	api.SignInCodeRequestLanguageEn: {
		subject: "%s is your Wegbuch sign-in code",
		body: `Hello,

Use this code to sign in to Wegbuch:

%s

It is valid for %d minutes and works only once. Do not share it.

If you did not ask for a code, you can ignore this e-mail.
`,
	},
}
