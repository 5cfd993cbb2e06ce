{{template "head" "Purchase canceled"}}
  <h1>Purchase canceled</h1>
  <p>No license was issued. Close this page and go back to the app.</p>
{{template "foot"}}
