package account

import (
	"fmt"

	"stridehold/server/internal/mail"
)

func composeVerificationMessage(email, code string) mail.Message {
	return mail.Message{
		Recipient: email,
		Subject:   code + " is your Stridehold code",
		Body: fmt.Sprintf(`Welcome to Stridehold.

Enter this code in the app to confirm your e-mail address:

%s

It works for %.0f minutes. If you did not sign up, you can ignore this message.
`, code, codeLifetime.Minutes()),
	}
}

// composeExistingAccountMessage leaves the code out, so that the sign-up can never be verified.
func composeExistingAccountMessage(email, _ string) mail.Message {
	return mail.Message{
		Recipient: email,
		Subject:   "You already have a Stridehold account",
		Body: `Someone tried to sign up with this address, which already has an account.

If it was you, go back and sign in. You can reset your password from the sign-in screen.

If it was not you, your account is unchanged and you can ignore this message.
`,
	}
}

func composePasswordResetMessage(email, code string) mail.Message {
	return mail.Message{
		Recipient: email,
		Subject:   code + " is your Stridehold password reset code",
		Body: fmt.Sprintf(`Enter this code in the app to choose a new password:

%s

It works for %.0f minutes. If you did not ask for it, your password is unchanged and you can ignore
this message.
`, code, codeLifetime.Minutes()),
	}
}
