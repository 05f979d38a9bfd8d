export const failure = {
  dataKept: 'Nothing was deleted',
  database: {
    dataText: 'Your data is still on this phone. Do not uninstall Dosebeat: that would erase it.',
    remindersTitle: 'Reminders may stop',
    remindersText: 'Until Dosebeat opens again, keep track of your doses another way.',
    retryFailed: 'That did not work yet. Follow the steps above, then try again.',
    unreadable: {
      title: 'Dosebeat cannot open your data',
      text: 'Your phone’s storage may be full, or the data could not be read. Free up some space or restart your phone, then try again.',
    },
    newer: {
      title: 'Dosebeat needs an update',
      text: 'Your data was saved by a newer version of Dosebeat. Install the latest version from your app store to open it.',
    },
  },
  render: {
    title: 'Something went wrong',
    text: 'Dosebeat could not show this screen. If it happens again, close the app and open it once more.',
    dataText: 'Everything you saved is still here, and your reminders are still scheduled.',
  },
} as const;
