rules_version = '2';

// Anything not allowed below is denied. docs/data.md lists the collections that only the server uses.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function hasShopClaim(shopId) {
      return isSignedIn() && request.auth.token.get('shopId', null) == shopId;
    }

    function getMembershipPath(shopId) {
      return /databases/$(database)/documents/shops/$(shopId)/members/$(request.auth.uid);
    }

    // A token outlives a removal or demotion by up to an hour, so the membership is read too.
    function isMember(shopId) {
      return hasShopClaim(shopId) && exists(getMembershipPath(shopId));
    }

    function isAdmin(shopId) {
      return isMember(shopId)
        && request.auth.token.role == 'admin'
        && get(getMembershipPath(shopId)).data.role == 'admin';
    }

    function isCustomerOrShop(data) {
      return isUser(data.customerId) || isMember(data.shopId);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isCents(value) {
      return isIntInRange(value, 0, 10000000);
    }

    // Rules have no loops, so the items are joined and matched as one string.
    function isTextList(value, maxCount, itemPattern) {
      return value is list
        && value.size() <= maxCount
        && (value.size() == 0
          || (value.join('\n').split('\n') == value
            && (value.join('\n') + '\n').matches('(' + itemPattern + '\n)*')));
    }

    function isZipList(value) {
      return isTextList(value, 2000, '[0-9]{5}');
    }

    function hasValidWorkTerms(data) {
      return data.category in [
          'tire_replacement', 'flat_repair', 'wheel_service', 'brakes', 'battery_starting',
          'oil_maintenance', 'inspection', 'engine', 'cooling', 'transmission',
          'steering_suspension', 'climate', 'electrical', 'exhaust', 'glass_body', 'other'
        ]
        && isIntInRange(data.durationMin, 5, 720)
        && isIntInRange(data.guaranteeMonths, 0, 120);
    }

    function isValidPosition(uid) {
      let data = request.resource.data;
      return hasExactKeys(data, ['fitterId', 'lat', 'lon', 'at'])
        && data.fitterId == uid
        && isNumberInRange(data.lat, -90, 90)
        && isNumberInRange(data.lon, -180, 180)
        && data.at == request.time;
    }

    function isPhotoCollection(name) {
      return name in ['photos', 'thumbnails'];
    }

    // The pattern of numbered IDs caps how many photos a parent can have.
    function isValidPhoto(collectionName, photoId, idPattern) {
      let data = request.resource.data;
      return photoId.matches(idPattern)
        && hasExactKeys(data, ['id', 'uploaderId', 'uploadId', 'base64'])
        && data.id == photoId
        && data.uploaderId == request.auth.uid
        && isText(data.uploadId, 64)
        && isText(data.base64, collectionName == 'photos' ? 600000 : 40000);
    }

    match /profiles/{uid} {
      function isValidAddress(address) {
        return address == null
          || (hasExactKeys(address, ['street', 'zip'])
            && isText(address.street, 160)
            && address.zip.matches('[0-9]{5}'));
      }

      function isValidProfile(data) {
        return isText(data.name, 80)
          && data.locale in ['en', 'es', 'zh', 'vi', 'ko', 'ru', 'ar', 'fr', 'pt', 'de', 'it', 'pl']
          && hasExactKeys(data.addresses, ['home', 'work'])
          && isValidAddress(data.addresses.home)
          && isValidAddress(data.addresses.work)
          && (data.defaultVehicleId == null || isText(data.defaultVehicleId, 200))
          && hasExactKeys(data.noticeChannels, ['email', 'sms'])
          && data.noticeChannels.email is bool
          && data.noticeChannels.sms is bool;
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['name', 'locale', 'addresses', 'defaultVehicleId', 'noticeChannels'])
        && isValidProfile(request.resource.data);

      match /vehicles/{vehicleId} {
        function isTireSize(value) {
          return value.matches('(LT|ST|T)?[0-9]{3}/[0-9]{2}R[0-9]{2}([.]5)?C?');
        }

        function isValidVehicle(data, activeJobIds) {
          return hasExactKeys(data, [
              'id', 'ownerId', 'plate', 'plateRegion', 'make', 'model', 'year', 'tireSize',
              'rearTireSize', 'activeJobIds'
            ])
            && data.id == vehicleId
            && data.ownerId == uid
            && data.activeJobIds == activeJobIds
            && data.plate.matches('[A-Z0-9]{0,8}')
            && data.plateRegion.matches('([A-Z]{2})?')
            && isText(data.make, 40)
            && isText(data.model, 40)
            && (data.year == null || isIntInRange(data.year, 1900, 2100))
            && isTireSize(data.tireSize)
            && (data.rearTireSize == null || isTireSize(data.rearTireSize));
        }

        allow read: if isUser(uid);
        allow create: if isUser(uid) && isValidVehicle(request.resource.data, []);
        allow update: if isUser(uid)
          && isValidVehicle(request.resource.data, resource.data.activeJobIds);
        allow delete: if isUser(uid) && resource.data.activeJobIds.size() == 0;
      }

      match /shortlist/{shopId} {
        allow read, delete: if isUser(uid);
        allow create, update: if isUser(uid)
          && request.resource.data == { 'customerId': uid, 'shopId': shopId };
      }

      match /blocks/{blockId} {
        allow read: if isUser(uid);
      }

      match /notices/{noticeId} {
        allow read: if isUser(uid);
        allow update: if isUser(uid) && changesOnly(['isRead']) && request.resource.data.isRead == true;
      }
    }

    match /shops/{shopId} {
      function isValidDay(day) {
        return day == null
          || (day.size() == 2
            && isIntInRange(day.openMin, 0, 1439)
            && isIntInRange(day.closeMin, day.openMin + 1, 1440));
      }

      function isValidWeek(days) {
        return days is list && days.size() == 7
          && isValidDay(days[0]) && isValidDay(days[1]) && isValidDay(days[2]) && isValidDay(days[3])
          && isValidDay(days[4]) && isValidDay(days[5]) && isValidDay(days[6]);
      }

      function hasValidCoverage(data) {
        return isZipList(data.coverageZips)
          && data.coverageIndex.keys().toSet() == data.coverageZips.toSet()
          && data.coverageIndex.values().hasOnly([true]);
      }

      function hasValidSettings(data) {
        return isIntInRange(data.bayCount, 0, 20)
          && isIntInRange(data.vanCount, 0, 20)
          && data.mobile == (data.vanCount > 0)
          && isCents(data.calloutCents)
          && data.payOnDayAllowed is bool
          && hasValidCoverage(data)
          && isTextList(data.kinds, 3, '(tire|service|repair)')
          && isValidWeek(data.hours)
          && isTextList(data.closedDates, 366, '[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && isIntInRange(data.noticeMin, 0, 10080);
      }

      // Only a shop with a bay shows its street, since a van's base is often someone's home.
      function hasValidLocation(data) {
        let business = get(/databases/$(database)/documents/shops/$(shopId)/office/business).data;
        return data.location.diff(resource.data.location).affectedKeys().hasOnly(['street'])
          && data.location.street == (data.bayCount > 0 ? business.street : '');
      }

      allow read: if isSignedIn();
      allow update: if isAdmin(shopId)
        && changesOnly([
          'mobile', 'bayCount', 'vanCount', 'calloutCents', 'payOnDayAllowed', 'coverageZips',
          'coverageIndex', 'kinds', 'hours', 'closedDates', 'noticeMin', 'location'
        ])
        && hasValidSettings(request.resource.data)
        && hasValidLocation(request.resource.data);

      match /servicePages/{pageId} {
        function isValidServicePage(data) {
          return hasExactKeys(data, [
              'id', 'shopId', 'title', 'category', 'included', 'durationMin', 'guaranteeMonths',
              'priceCents'
            ])
            && data.id == pageId
            && data.shopId == shopId
            && isText(data.title, 80)
            && isTextList(data.included, 20, '.{1,120}')
            && hasValidWorkTerms(data)
            && isCents(data.priceCents);
        }

        allow read: if isSignedIn();
        allow create, update: if isAdmin(shopId) && isValidServicePage(request.resource.data);
        allow delete: if isAdmin(shopId);
      }

      match /autoQuoteRules/{ruleId} {
        function getOwnerKeys() {
          return [
            'id', 'shopId', 'category', 'sizePattern', 'zips', 'basePriceCents', 'perKmCents',
            'maxKm', 'durationMin', 'guaranteeMonths', 'note', 'enabled'
          ];
        }

        // Only the server enables a rule, after a test of these exact terms.
        function isValidRule(data) {
          return data.enabled == false
            && data.id == ruleId
            && data.shopId == shopId
            && isText(data.sizePattern, 40)
            && isText(data.note, 300)
            && isZipList(data.zips)
            && isCents(data.basePriceCents)
            && isNumberInRange(data.perKmCents, 0, 100000)
            && isNumberInRange(data.maxKm, 0, 2000)
            && hasValidWorkTerms(data);
        }

        allow read: if isMember(shopId);
        allow create: if isAdmin(shopId)
          && hasExactKeys(request.resource.data, getOwnerKeys())
          && isValidRule(request.resource.data);
        allow update: if isAdmin(shopId)
          && changesOnly(getOwnerKeys())
          && isValidRule(request.resource.data);
        allow delete: if isAdmin(shopId);
      }

      match /tirePrices/{size} {
        allow read: if isSignedIn();
      }

      match /reviews/{jobId} {
        allow read: if isSignedIn();
      }

      match /members/{uid} {
        allow read: if isMember(shopId);
      }

      match /blocks/{blockId} {
        allow read: if isMember(shopId);
      }

      match /leads/{requestId} {
        allow read: if isMember(shopId);
      }

      match /office/{document=**} {
        allow read: if isAdmin(shopId);
      }

      match /office/verification/{collectionName}/{photoId} {
        allow create: if isPhotoCollection(collectionName)
          && isAdmin(shopId)
          && isValidPhoto(collectionName, photoId, '[0-5]');
      }

      match /positions/{uid} {
        allow read: if isAdmin(shopId);
        allow create, update: if isUser(uid) && isMember(shopId) && isValidPosition(uid);
        allow delete: if isUser(uid) && isMember(shopId);
      }
    }

    match /requests/{requestId} {
      function isRequestOwner() {
        return isSignedIn()
          && isUser(get(/databases/$(database)/documents/requests/$(requestId)).data.customerId);
      }

      function hasLiveLead(shopId) {
        let leadPath = /databases/$(database)/documents/shops/$(shopId)/leads/$(requestId);
        return isMember(shopId)
          && exists(leadPath)
          && get(leadPath).data.status in ['open', 'quoted', 'won'];
      }

      allow read: if isUser(resource.data.customerId);

      match /quotes/{shopId} {
        allow read: if isRequestOwner();
        allow get: if isMember(shopId);
      }

      match /{collectionName}/{photoId} {
        allow read: if isPhotoCollection(collectionName)
          && isSignedIn()
          && (isRequestOwner()
            || (request.auth.token.get('shopId', null) != null
              && hasLiveLead(request.auth.token.shopId)));
        allow create: if isPhotoCollection(collectionName)
          && isRequestOwner()
          && isValidPhoto(collectionName, photoId, '[0-5]');
      }
    }

    match /threads/{threadId} {
      // A chat screen listens to its thread before the first message creates it.
      allow get: if isSignedIn() && resource == null;
      allow read: if isCustomerOrShop(resource.data);

      match /messages/{messageId} {
        allow read: if isSignedIn()
          && isCustomerOrShop(get(/databases/$(database)/documents/threads/$(threadId)).data);
      }
    }

    match /jobs/{jobId} {
      function getJob() {
        return get(/databases/$(database)/documents/jobs/$(jobId)).data;
      }

      function isEnRoute(fitterId) {
        return getJob().status == 'en_route' && getJob().fitterId == fitterId;
      }

      allow read: if isCustomerOrShop(resource.data);

      // The server validates each item of `edits` when it folds the batch into the job.
      match /edits/{batchId} {
        function isValidEditBatch(data) {
          return hasExactKeys(data, ['id', 'jobId', 'authorId', 'edits', 'sentAt', 'receivedAt', 'isFolded'])
            && data.id == batchId
            && data.jobId == jobId
            && data.authorId == request.auth.uid
            && data.edits is list
            && isIntInRange(data.edits.size(), 1, 200)
            && data.sentAt is int
            && data.receivedAt == request.time
            && data.isFolded == false;
        }

        allow read: if isUser(resource.data.authorId);
        allow create: if isMember(getJob().shopId) && isValidEditBatch(request.resource.data);
      }

      match /extraQuotes/{quoteId} {
        allow read: if isCustomerOrShop(getJob());
      }

      match /positions/{uid} {
        allow get: if isUser(getJob().customerId) && isEnRoute(uid);
        allow create, update: if isUser(uid)
          && isMember(getJob().shopId)
          && isEnRoute(uid)
          && isValidPosition(uid);
      }

      match /{collectionName}/{photoId} {
        allow read: if isPhotoCollection(collectionName) && isCustomerOrShop(getJob());
        allow create: if isPhotoCollection(collectionName)
          && isMember(getJob().shopId)
          && isValidPhoto(collectionName, photoId, '[1-3]?[0-9]');
      }
    }
  }
}
