{{template "header" "Delete your account"}}
<p>This removes your profile, health answers, plans, workouts, routes, posts and badges at once, and your cells become neutral. It cannot be undone. To keep a copy, export your data in the app first.</p>
<p>Deleting your account does not cancel a subscription. Cancel it in the App Store or Google Play.</p>
<form method="post" action="delete-account">
  {{if eq .ErrorCode "invalid_credentials" "validation_failed"}}
  <p role="alert">That e-mail address and password do not match an account.</p>
  {{else if eq .ErrorCode "email_not_verified"}}
  <p role="alert">That sign-up was never confirmed. It is removed by itself within 8 days.</p>
  {{else if eq .ErrorCode "rate_limited"}}
  <p role="alert">Too many attempts. Try again in 15 minutes.</p>
  {{else if .ErrorCode}}
  <p role="alert">Something went wrong on our side, and nothing was deleted. Try again shortly.</p>
  {{end}}
  <label>E-mail <input name="email" type="email" autocomplete="email" value="{{.Email}}" required></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
  <button>Delete my account for good</button>
</form>
<p>Forgot your password? Write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a> from the address of your account.</p>
{{template "footer" .}}
