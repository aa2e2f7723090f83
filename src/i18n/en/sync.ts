export const sync = {
  notSaved: {
    create: "“{{name}}” wasn't added",
    update: "Your change to “{{name}}” wasn't kept",
    delete: "“{{name}}” wasn't deleted",
    several: "{{changeCount}} changes weren't kept, starting with “{{name}}”",
  },
  rejections: {
    superseded: 'It was edited more recently on another device.',
    product_deleted: 'This product no longer exists.',
    duplicate_sku: 'Another product already has this SKU.',
    write_refused: 'The server refused this change.',
  },
  saleRefused: {
    title: "A cash sale hasn't synced yet",
    detail: "It's safe on this phone, and we'll keep trying.",
  },
  mirrorFailed: {
    title: "Couldn't store your products on this phone",
    detail: 'Free up some storage to keep them available offline.',
  },
  entriesLost: {
    title: "Some unsynced changes couldn't be read",
    detail: 'Check your latest edits and cash sales.',
  },
};
