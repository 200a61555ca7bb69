# Starts a clean install and signs in with the EMAIL and PASSWORD parameters.
appId: app.stridehold
---
- clearKeychain
- launchApp:
    clearState: true
    permissions:
      all: allow
- setLocation:
    latitude: 38.7369
    longitude: -9.1427
- tapOn: Sign in
- tapOn:
    text: E-mail
    index: 1
- inputText: ${EMAIL}
- pressKey: Enter
- inputText: ${PASSWORD}
- pressKey: Enter
- extendedWaitUntil:
    visible: Territory
    timeout: 20000
