appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: back
- longPressOn:
    id: capture-row
- assertVisible: 1 selected
- tapOn:
    id: selection-delete
    enabled: true
- tapOn:
    id: dialog-confirm
    enabled: true
- assertVisible: No captures yet
