appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: back
- tapOn:
    id: tab-settings
- scrollUntilVisible:
    element:
      id: backup
- tapOn:
    id: backup
- assertVisible: 1 capture, about .*
- tapOn:
    id: backup-share
# The share sheet names the file. The system's file pickers are left to the device checklist.
- assertVisible: (?i).*backup.*\d{4}.*
