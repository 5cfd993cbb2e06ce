{{template "head" "Purchase unavailable"}}
  <h1>Purchase unavailable, try later</h1>
  <p>Reload this page in a moment. An order is never completed twice.</p>
{{template "foot"}}
