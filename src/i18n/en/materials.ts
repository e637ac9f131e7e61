export const materialStrings = {
  materials: {
    kind: { pdf: 'PDF', image: 'Image' },
    saved: 'Saved for offline',
    offlineSaved: 'this file is saved on this phone',
    offlineNotSaved: "this file isn't saved on this phone yet",
    emptyTitle: 'No materials yet',
    emptyMessage: 'Scripts and leaflets from the organizers appear here.',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    downloadFailed: "Couldn't download this file",
    unreadableTitle: "Couldn't open this file",
    unreadableMessage: 'It may be damaged or locked. Ask an organizer to upload it again.',
  },
} as const;
