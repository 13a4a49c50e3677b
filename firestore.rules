rules_version = '2';

// Whatever is not matched here is closed to every client and is reached only through the API.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      // A banned person still reads this document and the next two, to learn why and to leave.
      allow get: if isOwner(userId);

      match /readMarkers/{markerId} {
        allow read: if isActiveOwner(userId);
        allow create, update: if isActiveOwner(userId)
          && (markerId == 'inbox' || isConnectionMember(markerId))
          && isValidReadMarker(request.resource.data);
      }
    }

    match /profiles/{userId} {
      allow get: if isOwner(userId);
      allow update: if isActiveOwner(userId) && isValidProfileUpdate(request.resource.data)
        && (isPauseOver(getUser().editPausedUntil) || isLeavingMap(request.resource.data));
    }

    match /identities/{userId} {
      allow get: if isOwner(userId);
    }

    match /preferences/{userId} {
      allow get: if isActiveOwner(userId);
      allow update: if isActiveOwner(userId) && isValidPreferences(request.resource.data);
    }

    match /progress/{userId} {
      allow get: if isActiveOwner(userId);
    }

    match /{collection}/{documentId} {
      // Shared by two members.
      allow read: if collection in ['connections', 'calls', 'meetups', 'areaRequests', 'bookings']
        && isActive() && request.auth.uid in resource.data.memberIds;
      // Private to one member.
      allow read: if collection in ['notices', 'meetupCodes', 'coachSessions', 'xpEvents', 'userAchievements']
        && isActiveOwner(resource.data.userId);
    }

    // Reports and the audit log go through the API, which hides a moderator's own cases.
    match /idRequests/{userId} {
      allow read: if isModerator();
    }

    match /connections/{connectionId}/messages/{messageId} {
      allow read: if isActive() && isConnectionMember(connectionId);
      allow create: if request.auth != null
        && isValidMessage(request.resource.data, connectionId, messageId)
        && canSend(getUser(), getConnection(connectionId));
    }

    match /mapStamps/{ageGroup}/areas/{areaId} {
      allow get: if request.auth != null && canWatchMap(getProfile(), ageGroup);
    }

    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getProfile() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
    }

    function getConnection(connectionId) {
      return get(/databases/$(database)/documents/connections/$(connectionId)).data;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A token outlives a ban, so the user document decides.
    function isActive() {
      return request.auth != null && getUser().status == 'active';
    }

    // A token also outlives a withdrawn claim, so the server-written role must agree.
    function isModerator() {
      return isActive() && request.auth.token.get('moderator', false) == true
        && getUser().role == 'moderator';
    }

    function isActiveOwner(userId) {
      return isOwner(userId) && isActive();
    }

    function isConnectionMember(connectionId) {
      return request.auth != null && request.auth.uid in getConnection(connectionId).memberIds;
    }

    function canSend(user, connection) {
      return request.auth.uid in connection.memberIds
        && connection.state == 'active'
        && user.status == 'active'
        && isPauseOver(user.sendPausedUntil);
    }

    function isPauseOver(pausedUntil) {
      return pausedUntil == null || pausedUntil <= request.time;
    }

    // No rate limit may keep a person visible.
    function isLeavingMap(profile) {
      return !profile.mapVisible && profile.diff(resource.data).affectedKeys().hasOnly(['mapVisible']);
    }

    function canWatchMap(profile, ageGroup) {
      return profile.status == 'active' && (profile.adultFrom <= request.time
        ? ageGroup == 'adult'
        : ageGroup == 'minor' && profile.verificationMethod == 'document');
    }

    function isValidMessage(message, connectionId, messageId) {
      return message == {
          'id': messageId,
          'clientId': messageId,
          'connectionId': connectionId,
          'senderId': request.auth.uid,
          'kind': 'text',
          'body': message.body,
          'language': message.language,
          'translations': {},
          'sentAt': request.time,
          'status': 'sent'
        }
        && messageId.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
        && isValidMessageBody(message.body)
        && isLanguage(message.language);
    }

    // The limit is in code points. size() can count an emoji twice; a regular expression cannot.
    function isValidMessageBody(body) {
      return body is string && body.trim() != ''
        && (body.size() <= 2000 || body.matches('(?s).{1000}.{0,1000}'));
    }

    function isValidProfileUpdate(profile) {
      let changedFields = profile.diff(resource.data).affectedKeys();
      return changedFields.hasOnly(['avatar', 'goals', 'about', 'language', 'mapVisible'])
        && isValidAvatar(profile.avatar)
        && (!('goals' in changedFields) || isValidGoalList(profile.goals))
        && profile.about.matches('(?s).{0,300}')
        && isLanguage(profile.language)
        && profile.mapVisible is bool;
    }

    function isValidPreferences(preferences) {
      return preferences.keys().hasOnly(['pushEnabled', 'digestEnabled'])
        && preferences.pushEnabled is bool
        && preferences.digestEnabled is bool;
    }

    function isValidReadMarker(marker) {
      return marker.keys().hasOnly(['readCount', 'readAt'])
        && marker.readCount is int
        && marker.readCount >= 0
        && marker.readAt == request.time;
    }

    function isValidAvatar(avatar) {
      return avatar.keys().hasOnly(['shape', 'colour', 'emoji'])
        && avatar.shape in ['circle', 'square', 'hexagon', 'arch', 'flower']
        && avatar.colour in ['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'purple', 'pink', 'brown', 'grey']
        && avatar.emoji in ['🦉', '🦊', '🐼', '🐙', '🐢', '🐝', '🐳', '🦋', '🐧', '🌵', '🌻', '🚀', '🎧', '📚', '🔭'];
    }

    function isLanguage(language) {
      return language in [
        'ar', 'bg', 'bn', 'ca', 'cs', 'da', 'de', 'el', 'en', 'es', 'fa', 'fi', 'fil', 'fr', 'he',
        'hi', 'hr', 'hu', 'id', 'it', 'ja', 'ko', 'mr', 'ms', 'nb', 'nl', 'pl', 'pt', 'ro', 'ru',
        'sk', 'sr', 'sv', 'sw', 'ta', 'te', 'th', 'tr', 'uk', 'ur', 'vi', 'zh'
      ];
    }

    function isValidGoalList(goals) {
      let goalIds = [
        'study-partner', 'exam-preparation', 'time-management', 'academic-writing',
        'public-speaking', 'choosing-a-major', 'university-admissions', 'scholarships',
        'studying-abroad', 'first-year-at-university', 'internships', 'first-job',
        'resume-writing', 'job-interviews', 'networking', 'career-change', 'salary-negotiation',
        'leadership', 'working-abroad', 'freelancing', 'undergraduate-research', 'thesis-writing',
        'masters-applications', 'phd-applications', 'publishing-papers', 'research-grants',
        'research-methods', 'laboratory-skills', 'research-collaboration', 'academic-career',
        'learning-to-code', 'algorithms', 'web-development', 'mobile-development',
        'game-development', 'cybersecurity', 'cloud-computing', 'databases', 'open-source',
        'operating-systems', 'machine-learning', 'data-science', 'natural-language-processing',
        'computer-vision', 'data-visualisation', 'data-engineering', 'ai-safety',
        'bioinformatics', 'business-analytics', 'quantum-computing', 'calculus', 'linear-algebra',
        'statistics', 'probability', 'discrete-mathematics', 'geometry', 'number-theory',
        'optimisation', 'mathematical-logic', 'mathematics-competitions', 'physics', 'astronomy',
        'chemistry', 'biology', 'genetics', 'neuroscience', 'ecology', 'climate-science',
        'geology', 'agriculture', 'mechanical-engineering', 'electrical-engineering',
        'civil-engineering', 'chemical-engineering', 'aerospace-engineering',
        'biomedical-engineering', 'robotics', 'renewable-energy', 'materials-science',
        'embedded-systems', 'medicine', 'nursing', 'pharmacy', 'dentistry', 'public-health',
        'anatomy', 'nutrition', 'physiotherapy', 'veterinary-medicine', 'sports-science',
        'entrepreneurship', 'finance', 'accounting', 'marketing', 'consulting',
        'product-management', 'project-management', 'logistics', 'human-resources', 'tourism',
        'psychology', 'economics', 'sociology', 'anthropology', 'teaching', 'social-work',
        'geography', 'urban-planning', 'journalism', 'volunteering', 'law-school',
        'international-law', 'business-law', 'criminal-law', 'human-rights',
        'intellectual-property', 'political-science', 'international-relations', 'public-policy',
        'civil-service', 'history', 'philosophy', 'literature', 'linguistics', 'archaeology',
        'religious-studies', 'ethics', 'art-history', 'cultural-studies', 'creative-writing',
        'graphic-design', 'ux-design', 'architecture', 'music', 'filmmaking', 'photography',
        'animation', 'drawing-and-painting', 'fashion-design', 'theatre', 'english', 'spanish',
        'french', 'german', 'chinese', 'japanese', 'korean', 'arabic', 'language-exams',
        'translation'
      ];
      return goals is list && goals.size() >= 1 && goals.size() <= 5
        && goals.toSet().size() == goals.size() && goals.hasOnly(goalIds);
    }
  }
}
