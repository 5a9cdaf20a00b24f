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
      id: detail-title
    timeout: 40000
