{{define "header"}}<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.}} · Stridehold</title>
<style>
  :root { color-scheme: light dark; --page: #f4f5f8; --card: #fff; --text: #14161c; --secondary: #626977; --accent: #2b4fe0; --danger: #c4301c; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #14161c; --card: #1e222b; --text: #fff; --secondary: #a9b0bf; --accent: #7e98ff; --danger: #ff8f7f; }
  }
  body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; background: var(--page); color: var(--text); font: 1rem/1.55 Inter, system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 0.5rem; font-weight: 800; }
  h1 { margin: 1.5rem 0 0.5rem; font-size: 1.8rem; font-weight: 800; letter-spacing: -0.02em; line-height: 1.2; }
  h2 { margin: 1.75rem 0 0.25rem; font-size: 1.2rem; }
  a { color: var(--accent); }
  li { margin: 0.35rem 0; }
  form { display: grid; gap: 1rem; padding: 1.25rem; border-radius: 24px; background: var(--card); }
  label { display: grid; gap: 0.35rem; font-weight: 600; }
  input { min-width: 0; padding: 0.8rem; border: 1px solid var(--secondary); border-radius: 14px; background: none; color: inherit; font: inherit; font-weight: 400; }
  button { min-height: 56px; border: 0; border-radius: 28px; background: #c4301c; color: #fff; font: inherit; font-weight: 700; cursor: pointer; }
  [role='alert'] { margin: 0; color: var(--danger); font-weight: 600; }
  footer { display: flex; flex-wrap: wrap; gap: 0 1.25rem; margin-top: 2.5rem; }
  footer a { padding: 0.65rem 0; }
</style>
</head>
<body>
<header>
  <svg width="26" height="26" viewBox="0 0 26 26" aria-hidden="true"><path d="M13 1l10.4 6v12L13 25 2.6 19V7z" fill="#2b4fe0"/></svg>
  Stridehold
</header>
<main>
<h1>{{.}}</h1>
{{end}}

{{define "footer"}}
</main>
<footer>
  <a href="privacy">Privacy</a>
  <a href="terms">Terms</a>
  <a href="delete-account">Delete account</a>
  <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>
</footer>
</body>
</html>
{{end}}
