export const display = {
  title: 'Court Display',
  teamLabel: '%{team}. Score: %{points}',
  setsLabel: 'Games: %{counts}',
  serving: 'Serving',
  swapSides: 'Swap sides',
  sunlightOn: 'Turn on sunlight mode',
  sunlightOff: 'Turn off sunlight mode',
  summary: 'Match summary',
  final: 'Final score',
  unfinished: 'Unfinished',
  watchDisconnected: 'Watch disconnected – last score shown',
  phoneDisconnected: 'Phone disconnected – last score shown',
  open: {
    title: 'Big score on this device',
    hint: 'Follows your watch or your taps',
  },
  noMatch: {
    title: 'No match on court',
    message:
      'Start one here or on your watch, and the score fills this screen.',
    start: 'New match',
  },
  pair: {
    title: 'Send to another screen',
    header: 'Second screen',
    hint: 'A tablet or a second phone, over Wi-Fi',
    heading: 'Put the score courtside',
    steps: {
      network: 'Join both devices to the same Wi-Fi or hotspot.',
      open: 'On the other device, open Settings in Rallycall and tap “Use as a second screen”.',
      scan: 'Scan its QR code with this phone’s camera.',
    },
    codeLabel: 'Or type its code',
    codeError: {
      length: 'The code has 16 letters and digits.',
      mistyped: 'That code has a typo. Check it against the other screen.',
      notLocal: 'That code isn’t for a screen on your Wi-Fi.',
    },
    privacy:
      'Only the names and the score are sent, straight to the other device.',
    connect: 'Connect',
    disconnect: 'Disconnect',
    again: 'Pair again',
  },
  status: {
    connecting: {
      title: 'Connecting',
      message:
        'If your phone asks to find devices on your local network, allow it.',
    },
    connected: {
      title: 'Screen connected',
      message:
        'It follows every rally. Keep Rallycall open on this phone while you play.',
    },
    unreachable: {
      title: 'Can’t reach the screen',
      message:
        'Still trying. Check that Rallycall is open on it and may use your local network. Club Wi-Fi often keeps devices apart, so try your phone’s hotspot.',
    },
    expired: {
      title: 'The screen has gone',
      message:
        'It hasn’t answered for a long time. Scan its code to connect again.',
    },
    token: {
      title: 'That code has expired',
      message: 'The other screen has a new one. Scan it to connect again.',
    },
    version: {
      title: 'Update Rallycall',
      message:
        'The two devices run different versions. Update both, then pair again.',
    },
    replaced: {
      title: 'Another phone took over',
      message: 'The screen now shows someone else’s score.',
    },
  },
  receive: {
    title: 'Use as a second screen',
    hint: 'Shows the score from another phone',
    scanTitle: 'Scan with the phone that keeps score',
    scanMessage: 'Use its camera. Both devices need the same Wi-Fi or hotspot.',
    qrLabel: 'QR code for pairing',
    codeLabel: 'Or type this code in its Rallycall settings',
    showCode: 'Show the pairing code',
    connected: {
      title: 'Ready for the first serve',
      message:
        'The phone is connected. The score appears when its match starts.',
    },
    noNetwork: {
      title: 'Join a Wi-Fi network',
      message:
        'Use the same one as the phone that keeps score, or its hotspot.',
    },
    failed: {
      title: 'This screen can’t be reached',
      message: 'Check that Rallycall may use your local network.',
    },
  },
};
