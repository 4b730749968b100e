rules_version = '2';

// A request that no rule allows is denied, and so is one whose condition raises
// an error: no token, a missing claim, or a missing session or User record.
service cloud.firestore {
  match /databases/{database}/documents {
    function getSession() {
      return get(/databases/$(database)/documents/sessions/$(request.auth.token.sessionId)).data;
    }

    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function hasUnexpiredSession() {
      let session = getSession();
      return session.uid == request.auth.uid
        && request.time.toMillis() < session.endsAt;
    }

    // Claims can be an hour old, so the User record must agree with them.
    function isEntitled() {
      let user = getUser();
      return hasUnexpiredSession()
        && getSession().isLive
        && user.status == 'active'
        && user.roles.size() > 0
        && request.auth.token.roles.size() > 0
        && request.auth.token.orgId == user.orgId;
    }

    function isMember(orgId) {
      return isEntitled()
        && request.auth.token.orgId == orgId;
    }

    function isAdministrator(orgId) {
      return isMember(orgId)
        && 'administrator' in getUser().roles
        && 'administrator' in request.auth.token.roles;
    }

    function isOwner(uid) {
      return isEntitled()
        && request.auth.uid == uid;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasValidPreferences(user) {
      return user.locale in [null, 'bg', 'cs', 'de', 'el', 'en', 'es', 'fr', 'hu', 'id', 'it', 'ja', 'ko', 'pl', 'pt', 'ro', 'ru', 'sk', 'th', 'tr', 'uk', 'vi', 'zh-Hans', 'zh-Hant']
        && user.notificationsEnabled is bool
        && (user.reportingCurrency == null || user.reportingCurrency.matches('[A-Z]{3}'));
    }

    function isValidDeviceToken(token, tokenId) {
      return token.keys().hasOnly(['id', 'userId', 'pushToken', 'platform', 'lastSeen'])
        && token.id == tokenId
        && token.userId == request.auth.uid
        && token.pushToken.matches('[!-~]+')
        && token.pushToken.size() <= 4096
        && token.platform in ['ios', 'android']
        && token.lastSeen is int;
    }

    function isOwnDeviceToken(tokenId) {
      return isEntitled()
        && tokenId == request.auth.uid + '_' + getSession().device.id;
    }

    match /organizations/{orgId} {
      allow get: if isMember(orgId);
    }

    match /users/{uid} {
      // A session that a suspension ended may still read that it was suspended.
      allow get: if request.auth.uid == uid
        && hasUnexpiredSession()
        && (getSession().isLive || resource.data.status == 'suspended');
      allow read: if isAdministrator(resource.data.orgId);
      allow update: if isOwner(uid)
        && changesOnly(['locale', 'notificationsEnabled', 'reportingCurrency'])
        && hasValidPreferences(request.resource.data);

      match /changes/{changeId} {
        allow read: if isAdministrator(resource.data.orgId);
      }
    }

    match /userRequests/{requestId} {
      allow read: if isAdministrator(resource.data.orgId);
    }

    match /accounts/{accountId} {
      allow read: if isMember(resource.data.orgId);

      match /movements/{movementId} {
        allow read: if isMember(resource.data.orgId);
      }
    }

    match /payments/{paymentId} {
      allow read: if isMember(resource.data.orgId);

      match /approvals/{approvalId} {
        allow read: if isMember(resource.data.orgId);
      }
    }

    match /rates/latest {
      allow get: if isEntitled();
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /deviceTokens/{tokenId} {
      allow get, delete: if isOwnDeviceToken(tokenId);
      allow create, update: if isOwnDeviceToken(tokenId)
        && isValidDeviceToken(request.resource.data, tokenId);
    }
  }
}
