rules_version = '2';

// A user owns their profile, and a couple's current members own the couple and its records.
// Membership is the only role; Cloud Functions write it. Whatever is not allowed here is denied,
// including every hard delete. Field rules mirror domain/recordSchemas.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMemberIds(coupleId) {
      return get(/databases/$(database)/documents/couples/$(coupleId)).data.memberIds;
    }

    function isAmong(memberIds) {
      return request.auth != null && request.auth.uid in memberIds;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isDegrees(value, maximum) {
      return value is number && value >= -maximum && value <= maximum;
    }

    function isEpochMilliseconds(value) {
      return isInteger(value, 0, 8640000000000000);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isLeapYear(year) {
      return year % 4 == 0 && (year % 100 != 0 || year % 400 == 0);
    }

    function isCalendarDate(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && !(value[5:10] in ['02-30', '02-31', '04-31', '06-31', '09-31', '11-31'])
        && (value[5:10] != '02-29' || isLeapYear(int(value[0:4])));
    }

    function isDongCode(value) {
      return value is string && value.matches('[0-9]{8}');
    }

    // A fixed maximum would let one member write a version that no edit can follow. This one keeps
    // advancing, and lies 100 years ahead so that a phone with a wrong clock can still write.
    function getMaxUpdatedAt() {
      return (request.time + duration.value(36500, 'd')).toMillis();
    }

    // Last writer wins: a write must be newer than the version that it replaces.
    function isStampedByCaller(data) {
      return data.updatedBy == request.auth.uid
        && data.syncedAt == request.time
        && isInteger(data.updatedAt, 0, getMaxUpdatedAt())
        && (resource == null || data.updatedAt > resource.data.updatedAt);
    }

    function changesOnly(field) {
      return isStampedByCaller(request.resource.data)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly([field, 'updatedAt', 'updatedBy', 'syncedAt']);
    }

    function keepsAuthor(data, field) {
      return data[field] == (resource == null ? request.auth.uid : resource.data[field]);
    }

    // A missing field needs no check here: reading it in a later condition denies the write.
    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(
        ['id', 'coupleId', 'createdAt', 'updatedAt', 'updatedBy', 'deleted', 'syncedAt']));
    }

    function isPlace(data) {
      return hasOnlyFields(data, ['name', 'category', 'status', 'grade', 'stars', 'visitedAt',
          'note', 'lat', 'lng', 'dongCode', 'regionCode', 'venueId', 'michelinId', 'wasWish',
          'isWishArea', 'createdBy'])
        && isText(data.name, 1, 60)
        && data.category in ['restaurant', 'cafe', 'bar', 'activity', 'travel', 'other']
        && data.status in ['visited', 'wish']
        && data.grade in [null, 'S', 'A', 'B', 'C']
        && (data.stars == null || isInteger(data.stars, 1, 5))
        && (isCalendarDate(data.visitedAt) || (data.visitedAt == null && data.status == 'wish'))
        && isText(data.note, 0, 500)
        && isDegrees(data.lat, 90)
        && isDegrees(data.lng, 180)
        && (data.dongCode == null
          ? data.regionCode == null
          : isDongCode(data.dongCode) && data.regionCode == data.dongCode[0:2])
        && isId(data.venueId)
        && (data.michelinId == null || isId(data.michelinId))
        && data.wasWish is bool
        && data.isWishArea is bool
        && keepsAuthor(data, 'createdBy');
    }

    // An edit may keep a former partner as a party, so that old entries can still be deleted.
    function hasValidParties(data, firstField, secondField, memberIds) {
      let parties = [data[firstField], data[secondField]];
      return (parties[0] != parties[1] && memberIds.hasAll(parties))
        || (resource != null
          && parties[1] != null
          && parties == [resource.data[firstField], resource.data[secondField]]);
    }

    function isExpense(data, memberIds) {
      return hasOnlyFields(data, ['amountKrw', 'paidBy', 'counterpartyId', 'splitType',
          'customShareOfPayer', 'placeId', 'date', 'memo'])
        && isInteger(data.amountKrw, 1, 10000000)
        && (hasValidParties(data, 'paidBy', 'counterpartyId', memberIds)
          || (data.counterpartyId == null && memberIds == [data.paidBy]))
        && (data.splitType == 'custom'
          ? isInteger(data.customShareOfPayer, 0, data.amountKrw)
          : data.splitType in ['half', 'payerOnly'] && data.customShareOfPayer == null)
        && (data.placeId == null || isId(data.placeId))
        && isCalendarDate(data.date)
        && isText(data.memo, 0, 100);
    }

    function isSettlement(data, memberIds) {
      return hasOnlyFields(data, ['fromUser', 'toUser', 'amountKrw', 'previousSettlementId'])
        && hasValidParties(data, 'fromUser', 'toUser', memberIds)
        && isInteger(data.amountKrw, 1, 1000000000000)
        && (data.previousSettlementId == null || isId(data.previousSettlementId));
    }

    function isAnniversary(data) {
      return hasOnlyFields(data, ['title', 'date', 'repeatsYearly', 'remindDaysBefore'])
        && isText(data.title, 1, 40)
        && isCalendarDate(data.date)
        && data.repeatsYearly is bool
        && (data.remindDaysBefore == null || isInteger(data.remindDaysBefore, 0, 30));
    }

    function isMission(data) {
      return hasOnlyFields(data, ['title', 'templateId', 'type', 'target', 'progress',
          'periodStart', 'periodEnd', 'state', 'completedAt'])
        && isText(data.title, 1, 40)
        && (data.templateId == null || isId(data.templateId))
        && data.type in ['newDongs', 'newRegions', 'visits', 'wishCompleted', 'custom']
        && isInteger(data.target, 1, 100)
        && isInteger(data.progress, 0, 100)
        && isCalendarDate(data.periodStart)
        && isCalendarDate(data.periodEnd)
        && data.periodStart <= data.periodEnd
        && (data.state == 'completed'
          ? isEpochMilliseconds(data.completedAt)
          : data.state == 'active'
            && data.completedAt == null
            && (resource == null || resource.data.state == 'active'));
    }

    function isSpin(data) {
      return hasOnlyFields(data, ['dongCode', 'spunBy', 'spunAt', 'saved'])
        && isDongCode(data.dongCode)
        && keepsAuthor(data, 'spunBy')
        && isEpochMilliseconds(data.spunAt)
        && data.saved is bool;
    }

    match /users/{userId} {
      allow get: if isUser(userId) || isAmong(getMemberIds(resource.data.coupleId));
      allow update: if isUser(userId)
        && changesOnly('nickname')
        && isText(request.resource.data.nickname, 1, 20);
    }

    match /couples/{coupleId} {
      allow get: if isAmong(resource.data.memberIds);
      allow update: if isAmong(resource.data.memberIds)
        && changesOnly('startDate')
        && isCalendarDate(request.resource.data.startDate);

      match /{collection}/{recordId} {
        function isWritableRecord(data, memberIds) {
          return isAmong(memberIds)
            && data.id == recordId
            && isId(recordId)
            && data.coupleId == coupleId
            && data.deleted is bool
            && isEpochMilliseconds(data.createdAt)
            && isStampedByCaller(data)
            && ((collection == 'places' && isPlace(data))
              || (collection == 'expenses' && isExpense(data, memberIds))
              || (collection == 'settlements' && isSettlement(data, memberIds))
              || (collection == 'anniversaries' && isAnniversary(data))
              || (collection == 'missions' && isMission(data))
              || (collection == 'spins' && isSpin(data)));
        }

        allow read: if isAmong(getMemberIds(coupleId))
          && collection in ['places', 'expenses', 'settlements', 'anniversaries', 'missions', 'spins'];
        allow create, update: if isWritableRecord(request.resource.data, getMemberIds(coupleId));
      }
    }
  }
}
