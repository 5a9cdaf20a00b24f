appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: detail-menu
- tapOn:
    id: export-both
# Each system words its share sheet differently.
- assertVisible: (?i).*2 (files|documents|items).*
