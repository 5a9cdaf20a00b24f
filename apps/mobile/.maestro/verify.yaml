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
- tapOn:
    id: verify-all
- assertVisible: Verified 1 capture
