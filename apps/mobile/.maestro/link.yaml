appId: org.pagearchive.app
---
- launchApp:
    clearState: true
- openLink: pagearchive://capture?url=${encodeURIComponent(PAGE)}
- assertVisible:
    id: capture-submit
- tapOn:
    id: back
- assertVisible: No captures yet
