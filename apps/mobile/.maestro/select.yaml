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
- tapOn:
    id: dialog-confirm
- assertVisible: No captures yet
