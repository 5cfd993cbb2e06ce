{{template "head" "Checkout"}}
  <h1>Pro license</h1>
  <p class="price">{{.Price}} <span>one-time</span></p>
  <ul>
    <li>Export and import namespaces</li>
    <li>Delete, rename or expire a whole prefix</li>
    <li>Copy and sync across accounts</li>
    <li>One code for all your devices</li>
  </ul>
  <dl>
    <div><dt>Pro license</dt><dd>{{.Price}}</dd></div>
    <div class="total"><dt>Charged</dt><dd>Nothing</dd></div>
  </dl>
  <p class="notice"><strong>No money is charged.</strong> This checkout takes no payment, and asks for no card and no personal data.</p>
  <form method="post">
    <button>Complete purchase</button>
    <button class="quiet" formaction="?cancel">Cancel</button>
  </form>
{{template "foot"}}
