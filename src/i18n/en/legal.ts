export const legal = {
  terms: {
    title: 'Terms of use',
    summary:
      'Rangeline is free on your device. Rangeline Plus is a monthly subscription that you can cancel at any time, and your data stays yours.',
    sections: [
      {
        heading: 'The free app',
        body: 'Dashboards, metrics, charts, milestones, reminders, widgets, health import and export need no account and no subscription. Without sync we hold no copy of your data, so export a backup from time to time.',
      },
      {
        heading: 'Rangeline Plus',
        body: 'The subscription adds sync between your devices, connected services and access for AI assistants. It needs a Rangeline account. One purchase serves one account at a time, and “Restore purchase” moves it to the account you are signed in to.',
      },
      {
        heading: 'Payment and renewal',
        body: 'The App Store or Google Play charges the price shown before you subscribe. The subscription renews every month until you cancel it in the store, at least 24 hours before the next renewal. Refunds are handled by the store. Deleting the app or your account does not cancel the subscription.',
      },
      {
        heading: 'When the subscription ends',
        body: 'Sync and imports from connected services stop, and AI assistants lose their access. Everything on your device stays, and the free features keep working. The copy in your account stays until you delete it.',
      },
      {
        heading: 'Your data and your account',
        body: 'What you enter or import belongs to you. We store and process it only to provide the features you use. Anyone who can read your email can sign in to your account, and anyone with one of your AI tokens can use it, so keep both safe. Do not try to reach other people’s data or to overload the service.',
      },
      {
        heading: 'Other services',
        body: 'Connected services and AI assistants are run by others, under their own terms. Their values can be late or wrong, and they can change or end their service. Our own service can be interrupted too; your changes then wait on your device.',
      },
      {
        heading: 'No professional advice',
        body: 'Ranges, trends, insights and projections are arithmetic on your own numbers. Rangeline is not a medical device and gives no medical or financial advice. Nothing in these terms limits your rights as a consumer.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Your numbers reach our server only if you sign in with Rangeline Plus. Rangeline has no ads and no analytics, and we never sell your data.',
    sections: [
      {
        heading: 'On your device',
        body: 'Your dashboards, values, reminders and settings are stored on your device. They can be part of its system backup, if you have turned that on. Widgets and reminders show your metrics outside the app, and an export goes wherever you send it.',
      },
      {
        heading: 'Health data',
        body: 'Rangeline reads only the types that you allow in Apple Health or Health Connect, and never writes to them. Imported values fill the metrics you link, and sync like any other value if you use Rangeline Plus. They are never used for advertising. You can withdraw access in your device’s settings.',
      },
      {
        heading: 'With an account',
        body: 'We store your email address, to send you sign-in codes, and your time zone. With Rangeline Plus we also store your dashboards, metrics, values, notes and milestones, to sync them. They are encrypted in transit, but not end to end, because our server has to read them for connected services and assistants. They stay until you delete them, also after you sign out or your subscription ends. Your IP address is used to limit sign-in attempts. Our logs contain none of your values.',
      },
      {
        heading: 'Purchases',
        body: 'Apple or Google handles the payment, and we never see your payment details. Once you sign in, we store the purchase’s identifier, its expiry and whether it renews, and ask the store whether it is still active.',
      },
      {
        heading: 'Connected services',
        body: 'When you connect a service, we store its access keys in encrypted form, your identifier there and a list of recent imports, and fetch the data you choose to track. We never see your password for it, and send it none of your values. Disconnecting removes the keys; values that were already imported stay.',
      },
      {
        heading: 'AI assistants',
        body: 'We send nothing to an assistant by ourselves. One that you give a token can read your metrics, health values included, or add values, as far as that token allows. What it reads is then subject to its provider’s privacy policy. You can revoke a token at any time.',
      },
      {
        heading: 'Export and deletion',
        body: 'You can export your data in Settings. A value, metric or dashboard that you delete is hidden but not erased: it is kept, marked as deleted, so that your other devices learn of it. “Delete all data” erases everything from this device. When you are signed in, it also erases your synced data, connections and AI tokens from our server. Your other devices are signed out and keep their own copy. Exports, system backups and your health app are not affected.',
      },
      {
        heading: 'Deleting your account',
        body: 'After “Delete all data”, we still hold your email address, your time zone and the record of your purchase. “Delete account” erases those too. Neither cancels a subscription.',
      },
    ],
  },
};
