{{template "head" "Purchase complete"}}
  <svg class="mark" viewBox="0 0 24 24" aria-hidden="true"><path d="m7 12.5 3.5 3.5 6.5-7.5"/></svg>
  <h1>Purchase complete</h1>
  <p>Close this page and go back to the app. Pro unlocks by itself.</p>
  <h2>Your license code</h2>
  <p><code>{{.Licence.Code}}</code></p>
  <p>Keep it: it is the only way to restore Pro on another device. The app shows it in Settings.</p>
{{template "foot"}}
