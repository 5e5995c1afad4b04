rules_version = '2';

// Cloud Functions write every shared document. Collections not matched here are private.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembershipPath(groupId) {
      return /databases/$(database)/documents/memberships/$(groupId + '_' + request.auth.uid);
    }

    function isMember(groupId) {
      return request.auth != null
        && exists(getMembershipPath(groupId))
        && get(getMembershipPath(groupId)).data.active;
    }

    function isAdmin(groupId) {
      return isMember(groupId) && get(getMembershipPath(groupId)).data.role == 'admin';
    }

    // Mirrors displayNameSchema: 1 to 60 code points, at least one of them visible.
    function isDisplayName(value) {
      return value is string
        && value.matches('[^\\t\\n\\r]{1,60}')
        && !value.matches('[\\s\\v\\p{Z}\\x{00ad}\\x{200b}-\\x{200f}\\x{2060}\\x{feff}]*');
    }

    function isPushToken(value) {
      return value == null || (value is string && value.size() > 0 && value.size() <= 4096);
    }

    function isProfileUpdate() {
      let user = request.resource.data;
      let changedFields = user.diff(resource.data).affectedKeys();
      return changedFields.hasOnly(['displayName', 'pushToken'])
        && (!changedFields.hasAny(['displayName']) || isDisplayName(user.displayName))
        && isPushToken(user.pushToken);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && isProfileUpdate();
    }

    // No list, so join codes cannot be searched.
    match /groups/{groupId} {
      allow get: if isMember(groupId);
    }

    // A phone learns of a removal or a deleted group from its own ended membership.
    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isMember(resource.data.groupId);
    }

    match /sessions/{sessionId} {
      allow read: if isMember(resource.data.groupId);
    }

    match /attendanceSheets/{sessionId} {
      allow read: if isAdmin(resource.data.groupId);
    }

    match /attendanceRecords/{recordId} {
      allow read: if isUser(resource.data.userId) || isAdmin(resource.data.groupId);
    }

    match /checkIns/{checkInId} {
      allow read: if isAdmin(resource.data.groupId);
    }
  }
}
