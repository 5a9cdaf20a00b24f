appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: back
- tapOn:
    id: search-input
- inputText: ${PHRASE}
# The search runs after a pause in typing.
- waitForAnimationToEnd
- tapOn:
    id: capture-row
- assertVisible:
    id: find-count
    text: 1 of .*
- tapOn:
    id: find-close
- tapOn:
    id: view-whole
- assertVisible:
    id: text-part
