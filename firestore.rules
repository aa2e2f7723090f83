rules_version = '2';

// Everything that is not matched here is denied. docs/data-model.md describes the documents, and
// the limits repeat those in packages/domain/src/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(data) {
      return isSignedIn() && data.ownerId == request.auth.uid;
    }

    // The app reads a document by an id of its own making before the document exists.
    function isMissingOrOwned() {
      return isSignedIn() && (resource == null || isOwner(resource.data));
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim().size() > 0;
    }

    function isOptionalText(data, field, maxLength) {
      return !(field in data) || isText(data[field], maxLength);
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isTimestamp(value) {
      return isIntBetween(value, 0, 9007199254740991);
    }

    function isUnchanged(field) {
      return request.resource.data[field] == resource.data[field];
    }

    // A reservation's id is the owner's uid, a colon, and the lower-cased text in hexadecimal.
    function isOwnReservationId(reservationId) {
      return isSignedIn() && reservationId.split(':')[0] == request.auth.uid;
    }

    // lower() is specified for ASCII only, so the key of any other text is the client's.
    function isReservationIdFor(reservationId, text) {
      return isOwnReservationId(reservationId)
        && reservationId.matches('[^:]+:[0-9a-f]+')
        && (!text.matches('[ -~]*')
          || reservationId.split(':')[1] == text.trim().lower().toUtf8().toHexString().lower());
    }

    function getDataAfter(collection, id) {
      return getAfter(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    match /profiles/{uid} {
      function isProfileText(value) {
        return value is string && value.size() <= 80;
      }

      allow get: if isSignedIn() && request.auth.uid == uid;
      allow update: if isSignedIn() && request.auth.uid == uid
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['name', 'businessName', 'currency'])
        && isProfileText(request.resource.data.name)
        && isProfileText(request.resource.data.businessName)
        && request.resource.data.currency.matches('[A-Z]{3}');
    }

    match /taxes/{taxId} {
      function isRate(value) {
        return value is number && value >= 0 && value <= 100
          && math.abs(value * 1000.0 - math.round(value * 1000.0)) < 0.000001;
      }

      function isTax(tax) {
        return tax.keys().hasOnly([
            'id', 'ownerId', 'name', 'nameReservationId', 'ratePct', 'isActive', 'isDefault',
            'createdAt'
          ])
          && isOwner(tax) && isId(taxId) && tax.id == taxId
          && isText(tax.name, 40) && isRate(tax.ratePct)
          && tax.isActive is bool && tax.isDefault is bool && isTimestamp(tax.createdAt)
          && isReservationIdFor(tax.nameReservationId, tax.name)
          && getDataAfter('taxNameReservations', tax.nameReservationId).taxId == taxId;
      }

      allow get: if isMissingOrOwned();
      allow list: if isOwner(resource.data);
      allow create: if isTax(request.resource.data);
      allow update: if isOwner(resource.data) && isUnchanged('createdAt')
        && isTax(request.resource.data);
    }

    match /taxNameReservations/{reservationId} {
      allow get: if isOwnReservationId(reservationId);
      allow create: if isOwnReservationId(reservationId) && isOwner(request.resource.data)
        && request.resource.data.keys().hasOnly(['ownerId', 'taxId'])
        && isId(request.resource.data.taxId);
      allow delete: if isOwnReservationId(reservationId)
        && getDataAfter('taxes', resource.data.taxId).nameReservationId != reservationId;
    }

    match /products/{productId} {
      function hasSyncFields(data) {
        return isOwner(data) && isId(productId) && data.id == productId
          && isTimestamp(data.updatedAt) && isId(data.lastEditId)
          && data.syncedAt == request.time;
      }

      function isIdList(ids, maxCount) {
        return ids is list && ids.size() <= maxCount
          && (ids.size() == 0
            || (ids.join(',').matches('[A-Za-z0-9_-]{1,128}(,[A-Za-z0-9_-]{1,128})*')
              && ids.join(',').split(',') == ids));
      }

      function isProduct(product) {
        return product.keys().hasOnly([
            'id', 'ownerId', 'name', 'sku', 'barcode', 'category', 'description', 'photoPath',
            'priceMinor', 'stock', 'tracksStock', 'lowStockThreshold', 'taxIds', 'createdAt',
            'updatedAt', 'syncedAt', 'lastEditId', 'skuReservationId'
          ])
          && isText(product.name, 120)
          && isOptionalText(product, 'sku', 64)
          && isOptionalText(product, 'barcode', 64)
          && isOptionalText(product, 'category', 60)
          && isOptionalText(product, 'description', 1000)
          && (!('photoPath' in product) || product.photoPath.matches('[A-Za-z0-9_-]{1,128}[.]jpg'))
          && isIntBetween(product.priceMinor, 0, 99999999)
          && isIntBetween(product.stock, -9007199254740991, 9007199254740991)
          && product.get('tracksStock', true) is bool
          && isIntBetween(product.get('lowStockThreshold', 0), 0, 9999999)
          && isIdList(product.taxIds, 50)
          && isTimestamp(product.createdAt);
      }

      // A batch may access 20 documents, so an unchanged reservation is not read again.
      function holdsSku(product, previousReservationId) {
        return 'sku' in product
          ? isReservationIdFor(product.skuReservationId, product.sku)
            && (product.skuReservationId == previousReservationId
              || getDataAfter('skuReservations', product.skuReservationId).productId == productId)
          : !('skuReservationId' in product);
      }

      function isTombstone(data) {
        return data.get('isDeleted', false) == true
          && data.keys()
            .hasOnly(['id', 'ownerId', 'isDeleted', 'updatedAt', 'syncedAt', 'lastEditId']);
      }

      allow get: if isMissingOrOwned();
      allow list: if isOwner(resource.data);
      allow create: if hasSyncFields(request.resource.data) && isProduct(request.resource.data)
        && holdsSku(request.resource.data, null);
      // Deleting is an update to a tombstone, which is final. The later updatedAt wins.
      allow update: if isOwner(resource.data) && !('isDeleted' in resource.data)
        && hasSyncFields(request.resource.data)
        && request.resource.data.updatedAt > resource.data.updatedAt
        && (isTombstone(request.resource.data)
          || (isProduct(request.resource.data) && isUnchanged('createdAt')
            && holdsSku(request.resource.data, resource.data.get('skuReservationId', null))));
    }

    match /skuReservations/{reservationId} {
      allow get: if isOwnReservationId(reservationId);
      allow create: if isOwnReservationId(reservationId) && isOwner(request.resource.data)
        && request.resource.data.keys().hasOnly(['ownerId', 'productId'])
        && isId(request.resource.data.productId);
      allow delete: if isOwnReservationId(reservationId)
        && getDataAfter('products', resource.data.productId).get('skuReservationId', null)
          != reservationId;
    }

    match /transactions/{transactionId} {
      allow get: if isMissingOrOwned();
      allow list: if isOwner(resource.data);
    }

    match /refunds/{refundId} {
      allow get: if isMissingOrOwned();
      allow list: if isOwner(resource.data);
    }

    match /snapLedger/{entryId} {
      allow read: if isOwner(resource.data);
    }

    match /terminals/{terminalId} {
      allow read: if isOwner(resource.data);
    }

    match /salesSummaries/{summaryId} {
      allow read: if isOwner(resource.data);
    }

    match /settings/remote {
      allow get: if isSignedIn();
    }
  }
}
