{{template "header" "Your account is deleted"}}
<p>Your data has been removed, and you are signed out on every device. Thank you for running with us.</p>
{{template "footer" .}}
