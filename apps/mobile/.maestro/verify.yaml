appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: verify-now
- assertVisible: Intact
- tapOn:
    id: back
- tapOn:
    id: tab-settings
- scrollUntilVisible:
    element:
      id: verify-all
- tapOn:
    id: verify-all
- scrollUntilVisible:
    element: Verified 1 capture
