/**
 * The one text of the privacy policy. Settings shows it, and docs/privacy.md is written from it:
 * after a change, run `npx vitest run privacy-policy --update`.
 */
export const PRIVACY_POLICY: { heading: string; paragraphs: string[] }[] = [
  {
    heading: 'In short',
    paragraphs: [
      'Cloud Key Value Editor has no account of its own, no analytics, no advertising and no crash reporting. Its publisher never receives your Cloudflare credentials, your keys or your values. The one thing that the publisher keeps is a record of each order for Pro, which names nobody.',
    ],
  },
  {
    heading: 'On your device',
    paragraphs: [
      "A phone or tablet keeps your Cloudflare credentials, your license, an open order and the app lock setting in the system's secure storage. Credentials never move to another device. On iOS the license does, with an encrypted backup or a transfer.",
      'A browser keeps credentials only until the page is closed or reloaded. It stores your license and an open order.',
      "Keys, values and drafts stay in memory. A file that you pick, export or share lies in the app's cache while it is needed. The app also leaves itself empty markers, such as one to say that it has run before.",
    ],
  },
  {
    heading: 'What Cloudflare receives',
    paragraphs: [
      'The app sends your credential to Cloudflare with each read and each change that you confirm, and to sign in, stay signed in and sign out. When the network changes or fails, it checks that Cloudflare can be reached, without a credential. Cloudflare sees your IP address, and its own privacy policy covers what it receives.',
      "Overview, and the reviews that show a cost or what binds a namespace, ask Cloudflare for your account's KV statistics and for the settings of its Workers and Pages projects. Cloudflare answers only if you have granted those optional permissions. The app keeps the statistics and the KV bindings in memory until you sign out, drops the rest of each reply, and never asks for source code.",
      'A phone or tablet talks to Cloudflare directly, and a browser through a server on your own computer that stores none of it. The demo sends nothing to Cloudflare.',
    ],
  },
  {
    heading: 'What the license server keeps',
    paragraphs: [
      "The app contacts the publisher's license server to show the price, to buy or restore Pro, and while an order is open. Once you have a license, it is checked on your device.",
      "For each order the server keeps a random ID, its time, price and state, the link back to the app, and the checkout's reference. A paid order also has its license code and signed license, and is kept so that the code goes on working. An unpaid order is deleted after a day.",
      'The checkout asks for no name, e-mail address or card. The server holds your IP address in memory to limit requests, and neither stores nor logs it. Nothing is sold, passed on or used to track you.',
    ],
  },
  {
    heading: 'Photos, the clipboard and the app lock',
    paragraphs: [
      'The app gets only the photo or file that you pick, and sends it only when you confirm. "Choose a photo" removes the location and the camera\'s other tags, but leaves a GIF as it is. "Choose a file" changes nothing.',
      'The app writes to the clipboard when you copy, and never reads it by itself. For the app lock, the system checks your face, fingerprint or passcode, and tells the app only the result.',
    ],
  },
  {
    heading: 'Deleting your data',
    paragraphs: [
      'Signing out deletes that credential from the device. A pasted token stays valid until you delete it at Cloudflare.',
      "Deleting the Android app deletes all that it stored. iOS keeps a deleted app's secure storage: the app erases the credentials there if it is installed again, and keeps the license. To leave no credential behind, sign out first. In a browser, clear the site's data.",
      'To have an order deleted, or to ask about this policy, write to the publisher at the contact address on the page where you got the app. Give your license code, since nothing else identifies the order. The code will then no longer restore Pro.',
    ],
  },
];
