{{define "head"}}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>{{.}} · Cloud Key Value Editor</title>
  <link rel="stylesheet" href="style.css">
</head>
<body>
<header>
  <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="7" cy="12" r="4"/><path d="M11 12h10v4m-4-4v3"/></svg>
  Cloud Key Value Editor
</header>
<main>
{{end}}

{{define "foot"}}</main>
</body>
</html>
{{end}}
