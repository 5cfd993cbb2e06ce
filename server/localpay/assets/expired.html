{{template "head" "Checkout expired"}}
  <h1>This checkout has expired</h1>
  <p>Go back to the app and tap Buy to start a new one.</p>
{{template "foot"}}
