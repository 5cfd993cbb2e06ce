import { HISTORY_LIMITS } from '@cloud-kv/core';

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
      'A browser keeps credentials only until the page is closed or reloaded, unless you ask it to remember a token where you paste it. It stores your license and an open order.',
      "Drafts stay in memory, and so do keys and values unless you turn on remembering. A file that you pick, export or share lies in the app's cache while it is needed. The app also leaves itself empty markers, such as one to say that it has run before.",
    ],
  },
  {
    heading: 'If you turn on remembering',
    paragraphs: [
      '"Remember on this device" is off until you turn it on. It keeps your pins, labels, recent keys and view choices, with the names and IDs of the accounts, namespaces and keys that they are about. It keeps no values.',
      `"Keep history" is a further choice. It keeps each change that you make: the keys' names, and the values, metadata and expirations that were written and replaced. A change is deleted the first time that you use the app once it is ${HISTORY_LIMITS.days} days old, and sooner if newer ones need its room.`,
      "All of it is encrypted, and the app sends it to nobody. On a phone or tablet the key is in the system's secure storage and moves to no other device, so a copy in an iOS backup cannot be read elsewhere. In a browser the key is in the browser's profile, and whoever can use that profile can use what is remembered.",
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
      'Signing out deletes that credential from the device, with all that is remembered of the accounts that no other sign-in reaches. A pasted token stays valid until you delete it at Cloudflare.',
      `Turning off "Remember on this device" deletes all that was remembered, and its key. Turning off "Keep history" deletes the history, and a key's History screen erases that key's values.`,
      "Deleting the Android app deletes all that it stored. iOS keeps a deleted app's secure storage: the app erases the credentials and the encryption key there if it is installed again, and keeps the license. To leave no credential behind, sign out first. In a browser, clear the site's data.",
      'To have an order deleted, or to ask about this policy, write to the publisher at the contact address on the page where you got the app. Give your license code, since nothing else identifies the order. The code will then no longer restore Pro.',
    ],
  },
];
