rules_version = '2';

// Everything not listed is denied. Clients write only their own settings and watchlist;
// all other writes go through Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Always the same path, so a request costs one access call however many rules use it.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its deleted account by up to an hour.
    function hasAccount() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isModerator() {
      return request.auth != null && getCaller().role == 'moderator' && !getCaller().isSuspended;
    }

    function isFriend(userId) {
      return request.auth != null && userId in getCaller().friendIds;
    }

    function canReadShop(shop) {
      return shop.status == 'active' || isCaller(shop.createdBy) || isModerator();
    }

    match /users/{userId} {
      function isValidSettingsUpdate() {
        let user = request.resource.data;
        return user.diff(resource.data).affectedKeys()
            .hasOnly(['language', 'theme', 'notifyFriends', 'notifyOffers', 'notifyPrices'])
          && user.language in ['de', 'en', 'tr', 'fr', 'es', 'ar', 'hi']
          && user.theme in ['system', 'light', 'dark']
          && user.notifyFriends is bool
          && user.notifyOffers is bool
          && user.notifyPrices is bool;
      }

      // A user reads their document and changes their settings, never their role.
      allow get: if isCaller(userId);
      allow update: if isCaller(userId) && isValidSettingsUpdate();

      match /watchItems/{shopId} {
        function isValidWatchItem() {
          let item = request.resource.data;
          return item.keys().hasOnly(['userId', 'shopId', 'createdAtMs'])
            && item.userId == userId
            && item.shopId == shopId
            && item.createdAtMs is int
            && exists(/databases/$(database)/documents/shops/$(shopId));
        }

        // A user manages their own watchlist. Update is allowed so that a repeated set() succeeds.
        allow read: if isCaller(userId);
        allow create, update: if isCaller(userId) && hasAccount() && isValidWatchItem();
        allow delete: if isCaller(userId) && hasAccount();
      }
    }

    // Stats and achievements are visible to the user and their friends.
    match /profiles/{userId} {
      allow get: if isCaller(userId) || isFriend(userId);
      // The ranking reads 30 profiles with one query on `id`.
      allow list: if isCaller(resource.data.id) || isFriend(resource.data.id);

      match /achievements/{code} {
        allow read: if isCaller(userId) || isFriend(userId);
      }
    }

    // An active shop is public. A pending or hidden one is visible to its creator and to moderators.
    match /shops/{shopId} {
      allow read: if canReadShop(resource.data);

      // Active menu items, offers and news are public. An author also sees their hidden offers and news.
      match /{subcollection}/{documentId} {
        allow read: if subcollection in ['menuItems', 'offers', 'news']
          && (resource.data.status == 'active' || isCaller(resource.data.get('authorId', null)) || isModerator());
      }
    }

    // Opening hours are as visible as their shop.
    match /openingHours/{shopId} {
      allow get: if canReadShop(get(/databases/$(database)/documents/shops/$(shopId)).data);
    }

    // Strangers get reviews from the listReviews function, which omits the user id and the time of day.
    match /visits/{visitId} {
      allow read: if isCaller(resource.data.userId)
        || (resource.data.hidden == false && isFriend(resource.data.userId));
    }

    // A friendship or request is visible to its two users.
    match /friendships/{pairId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.userIds;
    }

    // Contributions are visible to their author and to moderators.
    match /claims/{claimId} {
      allow read: if isCaller(resource.data.userId) || isModerator();
    }
    match /issueReports/{reportId} {
      allow read: if isCaller(resource.data.userId) || isModerator();
    }
    match /submissions/{submissionId} {
      allow read: if isCaller(resource.data.userId) || isModerator();
    }

    // Data derived from the active shops is public.
    match /shopTiles/{tileId} {
      allow read: if true;
    }
    match /priceIndex/{areaId} {
      allow read: if true;
    }
  }
}
