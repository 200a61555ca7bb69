{{template "header" "Terms of use"}}
<p>By creating an account you agree to these terms. You must be 13 or older, and have a parent's or guardian's permission if you are under 18.</p>

<h2>Your health and safety</h2>
<p>Stridehold gives general training guidance. It is not medical advice, and its figures are estimates. The running test is a maximal effort: answer the health questions honestly, and ask a doctor if you are unsure. Stop at once if you feel chest pain, dizziness or unusual breathlessness, and call your emergency number if it does not pass.</p>
<p>No cell is worth a risk. Watch the traffic, stay off private land, and run only where it is safe and allowed.</p>

<h2>Fair play</h2>
<p>Capture cells on foot, with your own phone and one account. We may remove results that come from a vehicle or a faked location.</p>

<h2>What you post</h2>
<p>Your posts remain yours, and you allow us to show them to the audience that you choose. We do not tolerate harassment, hate, sexual content, spam or impersonation. You can report any runner, post or comment, and block any runner. We may remove content and close accounts that break these rules.</p>

<h2>Premium</h2>
<p>Monthly and annual plans renew until you cancel them in the App Store or Google Play, and stay active to the end of the period you paid for. Lifetime is a single payment and does not expire. A purchase serves one account. The store handles refunds.</p>

<h2>The service</h2>
<p>We work to keep Stridehold available and accurate, but cannot promise that it always will be. Nothing here limits the rights that the law gives you as a consumer. You can <a href="delete-account">delete your account</a> at any time.</p>
<p>Questions go to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>.</p>
{{template "footer" .}}
