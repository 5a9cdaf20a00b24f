appId: org.pagearchive.app
---
- launchApp:
    clearState: true
- assertVisible: No captures yet
- tapOn:
    id: new-capture
- tapOn:
    id: url-input
- inputText: ${PAGE}
- tapOn:
    id: capture-submit
- extendedWaitUntil:
    visible:
      id: facts-toggle
    timeout: 40000
