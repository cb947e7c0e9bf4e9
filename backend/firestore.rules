rules_version = '2';

// A document has one writer: its owner, or the server, which these rules do not bind.
// Whatever has no `allow` here is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking. Permissions come from `access`, which only the server writes.

    function signedIn() { return request.auth != null; }
    function me() { return request.auth.uid; }
    function isMe(userId) { return signedIn() && userId == me(); }
    function now() { return request.time.toMillis(); }
    function stored(name, id) { return get(/databases/$(database)/documents/$(name)/$(id)).data; }
    function mine() { return stored('access', me()); }
    function hasAccount() { return exists(/databases/$(database)/documents/access/$(me())); }
    function isMember(teamId) { return signedIn() && teamId in mine().teamIds; }
    function coachesAny(teamIds) { return signedIn() && teamIds.hasAny(mine().coachTeamIds); }
    function isManager(teamId) { return signedIn() && teamId in mine().manageTeamIds; }
    function ownerOf(id) { return id.split('_')[0]; }
    // Lets a screen tell "this no longer exists" from "you have no access".
    function isAbsent() { return signedIn() && resource == null; }

    function isGuardianOf(minorId) {
      let minor = stored('access', minorId);
      return signedIn() && me() in minor.guardianIds && now() < minor.adultAt;
    }

    function sharesHealth(athlete) {
      return me() in athlete.coachIds || (me() in athlete.healthGuardianIds && now() < athlete.adultAt);
    }

    function seesHealthOf(athleteId) {
      return signedIn() && (athleteId == me() || sharesHealth(stored('access', athleteId)));
    }

    // What is being written. The limits are those of the schemas in domain/.

    function incoming() { return request.resource.data; }
    function hasExactly(data, fields) { return data.keys().hasOnly(fields) && data.keys().hasAll(fields); }
    function isWhole(value, min, max) { return value is int && value >= min && value <= max; }
    function isNumber(value, min, max) { return value is number && value >= min && value <= max; }
    function isText(value, max) { return value is string && value.size() <= max; }
    function isFilled(value, max) { return isText(value, max) && !value.matches('[\\s\\v\\p{Z}\\x{FEFF}]*'); }
    function isName(value) { return isFilled(value, 80); }
    function isList(value, min, max) { return value is list && value.size() >= min && value.size() <= max; }
    function isId(value) { return isText(value, 300) && value.matches('[\\w-]+'); }
    function isIdOrNull(value) { return value == null || isId(value); }
    function isRating(value) { return isWhole(value, 1, 10); }
    function isInstant(value) { return isWhole(value, 0, 9999999999999); }
    function isMyMedia(key) { return isId(key) && ownerOf(key) == me(); }

    // A real date that has begun somewhere on Earth. The app holds people to their own midnight.
    function isPastDay(value) {
      return value is string && value.matches('\\d{4}-\\d{2}-\\d{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])) <= request.time + duration.value(14, 'h');
    }

    // Records from the outbox: the latest stamp wins, and a deletion is a tombstone that can't be removed.

    function stampFields() { return ['updatedAt', 'writeId', 'syncedAt']; }

    function isNewerFromOwner(id, ownerField) {
      let data = incoming();
      return isId(id) && isMe(ownerOf(id)) && data[ownerField] == me()
        && isId(data.writeId) && data.syncedAt == request.time
        && isWhole(data.updatedAt, resource == null ? 0 : resource.data.updatedAt + 1, now() + 5 * 60 * 1000)
        && hasAccount();
    }

    function isTombstone(ownerField) {
      return hasExactly(incoming(), stampFields().concat([ownerField, 'deleted'])) && incoming().deleted == true;
    }

    function isRecordOf(fields) { return hasExactly(incoming(), stampFields().concat(fields)); }

    // Accounts and guardians

    match /users/{userId} {
      function isValid(user) {
        return user.diff(resource.data).affectedKeys().hasOnly(['displayName', 'avatarUrl', 'timeZone', 'notify'])
          && isName(user.displayName)
          && (user.avatarUrl == null || isText(user.avatarUrl, 2000))
          && isText(user.timeZone, 64) && user.timeZone.matches('[\\w+/:-]+')
          && hasExactly(user.notify, ['messages', 'highRisk'])
          && user.notify.messages is bool && user.notify.highRisk is bool;
      }

      allow get: if isMe(userId);
      allow update: if isMe(userId) && isValid(incoming());

      match /inbox/{noticeId} {
        allow read: if isMe(userId);
      }

      match /reads/{conversationId} {
        allow read: if isMe(userId);
        allow create, update: if isMe(userId) && hasAccount() && isId(conversationId)
          && hasExactly(incoming(), ['readUpTo']) && isInstant(incoming().readUpTo);
      }
    }

    match /access/{userId} {
      allow get: if isMe(userId);
    }

    match /guardianLinks/{linkId} {
      function isInvited(link) {
        return signedIn() && request.auth.token.email_verified == true
          && link.guardianEmail == request.auth.token.email.lower() && link.status == 'invited';
      }

      allow read: if isMe(resource.data.minorId) || isMe(resource.data.guardianId) || isInvited(resource.data);
    }

    // Clubs and teams

    match /clubs/{clubId} {
      allow get: if signedIn() && clubId in mine().clubIds;
    }

    match /teams/{teamId} {
      allow get: if isMember(teamId) || isManager(teamId) || isAbsent();
    }

    match /teamInvites/{teamId} {
      allow get: if isManager(teamId);
    }

    match /memberships/{membershipId} {
      allow read: if isMe(resource.data.userId)
        || isManager(resource.data.teamId)
        || (isMember(resource.data.teamId) && resource.data.status == 'active')
        || isGuardianOf(resource.data.userId);
    }

    // Training

    match /exercises/{id} {
      function isValid(exercise) {
        return isRecordOf(['ownerId', 'name', 'category', 'measure', 'perSide', 'lowerIsBetter', 'jumpsPerRep',
            'stepKg', 'cue', 'archived'])
          && isName(exercise.name) && isText(exercise.cue, 200)
          && exercise.category in ['strength', 'jump', 'conditioning', 'mobility']
          && exercise.measure in ['weightReps', 'reps', 'time', 'distance', 'height']
          && exercise.perSide is bool && exercise.lowerIsBetter is bool && exercise.archived is bool
          && isWhole(exercise.jumpsPerRep, 0, 20) && isNumber(exercise.stepKg, 0.25, 20);
      }

      allow get: if isMe(ownerOf(id));
      allow list: if isMe(resource.data.ownerId);
      allow create, update: if isNewerFromOwner(id, 'ownerId') && (isTombstone('ownerId') || isValid(incoming()));
    }

    match /plans/{id} {
      // Rules can't walk lists this long. The server parses a plan before it assigns it.
      function isValid(plan) {
        return isRecordOf(['ownerId', 'name', 'weeks', 'lighterWeeks', 'days', 'items', 'archived'])
          && isName(plan.name) && isWhole(plan.weeks, 1, 16) && plan.archived is bool
          && isList(plan.lighterWeeks, 0, 16) && isList(plan.days, 1, 7) && isList(plan.items, 0, 280);
      }

      allow get: if isMe(ownerOf(id));
      allow list: if isMe(resource.data.ownerId);
      allow create, update: if isNewerFromOwner(id, 'ownerId') && (isTombstone('ownerId') || isValid(incoming()));
    }

    match /assignmentBatches/{batchId} {
      allow read: if isMe(resource.data.assignedBy) || coachesAny(resource.data.teamIds);
    }

    match /assignments/{assignmentId} {
      allow get: if isAbsent();
      allow read: if isMe(resource.data.athleteId)
        || coachesAny(resource.data.teamIds)
        || isGuardianOf(resource.data.athleteId);
    }

    match /skips/{assignmentId} {
      allow get: if isAbsent();
      allow read: if seesHealthOf(resource.data.athleteId);
    }

    match /workingMaxes/{athleteId} {
      allow get: if seesHealthOf(athleteId);
    }

    match /sessions/{id} {
      function areTotals(totals) {
        return hasExactly(totals, ['setsDone', 'setsPlanned', 'volumeKg', 'jumps'])
          && isWhole(totals.setsDone, 0, 200) && isWhole(totals.setsPlanned, 0, 1200)
          && isNumber(totals.volumeKg, 0, 20000000) && isWhole(totals.jumps, 0, 800000);
      }

      function isValid(session) {
        return isRecordOf(['athleteId', 'kind', 'name', 'status', 'date', 'startedAt', 'endedAt', 'durationMin', 'rpe',
            'load', 'note', 'assignmentId', 'planId', 'eventId', 'items', 'exerciseIds', 'totals'])
          && session.kind in ['workout', 'activity'] && isName(session.name) && isText(session.note, 1000)
          && session.status in ['in_progress', 'finished', 'abandoned']
          && isPastDay(session.date) && isInstant(session.startedAt) && isInstant(session.endedAt)
          && isWhole(session.durationMin, 1, 720) && (session.rpe == null || isRating(session.rpe))
          && session.load == (session.status == 'finished' ? session.rpe * session.durationMin : 0)
          && isIdOrNull(session.assignmentId) && isIdOrNull(session.planId) && isIdOrNull(session.eventId)
          && isList(session.items, 0, 40) && isList(session.exerciseIds, 0, 40) && areTotals(session.totals);
      }

      allow get: if seesHealthOf(ownerOf(id));
      allow list: if seesHealthOf(resource.data.athleteId);
      allow create, update: if isNewerFromOwner(id, 'athleteId') && (isTombstone('athleteId') || isValid(incoming()));

      // Up to 200 of these commit with their session, so writing one looks nothing up.
      match /setLogs/{position} {
        function isValidSet(set) {
          return set.keys().hasOnly(['sessionId', 'writeId', 'itemId', 'exerciseId', 'setIndex', 'warmUp', 'done',
              'doneAt', 'reps', 'weightKg', 'seconds', 'metres', 'centimetres'])
            && set.sessionId == id && isId(set.writeId) && isId(set.itemId) && isId(set.exerciseId)
            && isWhole(set.setIndex, 0, 999) && set.warmUp is bool && set.done is bool
            && (set.doneAt == null || isInstant(set.doneAt))
            && isWhole(set.get('reps', 1), 1, 100) && isNumber(set.get('weightKg', 0), 0, 500)
            && isNumber(set.get('seconds', 1), 0.1, 14400) && isNumber(set.get('metres', 1), 0.1, 100000)
            && isNumber(set.get('centimetres', 1), 1, 400);
        }

        allow read: if seesHealthOf(ownerOf(id));
        allow create, update: if isId(id) && isMe(ownerOf(id)) && position.matches('[01]\\d\\d') && isValidSet(incoming());
      }
    }

    match /exerciseStats/{id} {
      allow get: if seesHealthOf(ownerOf(id));
      allow list: if seesHealthOf(resource.data.athleteId);
    }

    match /exerciseRecords/{id} {
      allow get: if seesHealthOf(ownerOf(id));
      allow list: if seesHealthOf(resource.data.athleteId);
    }

    // Load

    match /dailyLoad/{id} {
      allow get: if seesHealthOf(ownerOf(id));
      allow list: if seesHealthOf(resource.data.athleteId);
    }

    match /loadSummaries/{athleteId} {
      allow get: if seesHealthOf(athleteId);
      allow list: if signedIn() && me() in resource.data.coachIds;
    }

    // Events

    function isInvitedTo(event) {
      return signedIn() && (me() in event.inviteeIds || event.teamIds.hasAny(mine().teamIds));
    }

    match /events/{eventId} {
      allow get: if isAbsent();
      allow read: if isInvitedTo(resource.data);

      match /rsvps/{userId} {
        function isValid(rsvp, event) {
          return isInvitedTo(event) && !event.cancelled
            && hasExactly(rsvp, ['eventId', 'userId', 'answer'])
            && rsvp.eventId == eventId && rsvp.userId == userId && rsvp.answer in ['yes', 'no', 'maybe'];
        }

        allow read: if isInvitedTo(stored('events', eventId));
        allow create, update: if isMe(userId) && hasAccount() && isValid(incoming(), stored('events', eventId));
      }
    }

    match /{event=**}/rsvps/{userId} {
      allow list: if isMe(resource.data.userId);
    }

    match /{event=**}/participations/{userId} {
      allow get: if seesHealthOf(userId);
      allow list: if seesHealthOf(resource.data.userId);
    }

    match /attendanceSheets/{eventId} {
      allow get: if isAbsent();
      allow read: if coachesAny(resource.data.teamIds);
    }

    // Wellness

    match /wellness/{id} {
      function isValid(checkIn) {
        return isRecordOf(['athleteId', 'date', 'recovery', 'performance', 'emotional', 'sleep', 'note'])
          && isPastDay(checkIn.date) && id == me() + '_' + checkIn.date && isText(checkIn.note, 1000)
          && isRating(checkIn.recovery) && isRating(checkIn.performance)
          && isRating(checkIn.emotional) && isRating(checkIn.sleep);
      }

      allow get: if seesHealthOf(ownerOf(id));
      allow list: if seesHealthOf(resource.data.athleteId);
      allow create, update: if isNewerFromOwner(id, 'athleteId') && (isTombstone('athleteId') || isValid(incoming()));
    }

    match /painEntries/{id} {
      function isValid(pain) {
        return isRecordOf(['athleteId', 'date', 'region', 'side', 'intensity', 'kind', 'note'])
          && isPastDay(pain.date) && isFilled(pain.region, 40) && pain.side in ['front', 'back']
          && isRating(pain.intensity) && pain.kind in ['sharp', 'dull', 'stiffness'] && isText(pain.note, 1000);
      }

      allow get: if seesHealthOf(ownerOf(id));
      allow list: if seesHealthOf(resource.data.athleteId);
      allow create, update: if isNewerFromOwner(id, 'athleteId') && (isTombstone('athleteId') || isValid(incoming()));
    }

    // Chat

    // A conversation's lists follow `access` by trigger, a moment late, so `access` has the last word.
    function belongsIn(chat, access) { return chat.teamId == null || chat.teamId in access.teamIds; }

    function watchesOver(chat) {
      return signedIn() && me() in chat.wardIds && isGuardianOf(chat.wardIds[me()][0])
        && belongsIn(chat, stored('access', chat.wardIds[me()][0]));
    }

    match /conversations/{conversationId} {
      allow get: if isAbsent();
      allow read: if signedIn() && (me() in resource.data.memberIds || me() in resource.data.guardianIds);

      match /messages/{messageId} {
        function conversation() { return stored('conversations', conversationId); }

        function takesPart() {
          let chat = conversation();
          return signedIn() && ((me() in chat.memberIds && belongsIn(chat, mine())) || watchesOver(chat));
        }

        function isMinor(access) { return now() < access.adultAt; }

        function isSafeWith(access, otherId, other) {
          return !isMinor(access) || (access.guardianIds.size() > 0 && (isMinor(other) || otherId in access.coachIds));
        }

        // The domain's `mayTalkDirectly` says the same.
        function mayTalkDirectly(ids) {
          let a = stored('access', ids[0]);
          let b = stored('access', ids[1]);
          return (isMinor(a) && ids[1] in a.guardianIds) || (isMinor(b) && ids[0] in b.guardianIds)
            || (a.teamIds.hasAny(b.teamIds) && isSafeWith(a, ids[1], b) && isSafeWith(b, ids[0], a));
        }

        function isOpen(chat) { return !chat.frozen && (chat.type != 'direct' || mayTalkDirectly(chat.memberIds)); }

        function hasItsContent(message) {
          return message.kind == 'text'
            ? isFilled(message.text, 4000) && message.mediaKey == null && message.durationSec == null
            : message.text == null && isMyMedia(message.mediaKey)
              && (message.kind == 'voice' ? isWhole(message.durationSec, 1, 120) : message.durationSec == null);
        }

        function isNew(message) {
          return hasExactly(message, ['conversationId', 'senderId', 'kind', 'text', 'mediaKey', 'durationSec', 'sentAt', 'deleted'])
            && message.conversationId == conversationId && message.senderId == me()
            && message.sentAt == request.time && message.deleted == false
            && message.kind in ['text', 'photo', 'voice'] && hasItsContent(message);
        }

        function isStripped(message) {
          return message.diff(resource.data).affectedKeys().hasOnly(['text', 'mediaKey', 'durationSec', 'deleted'])
            && message.deleted == true && message.text == null && message.mediaKey == null && message.durationSec == null;
        }

        allow read: if takesPart();
        allow create: if takesPart() && isOpen(conversation()) && hasAccount() && isId(messageId) && isNew(incoming());
        allow update: if isMe(resource.data.senderId) && isStripped(incoming());
      }
    }

    // Feed

    // Guardians read along, or a small subgroup's feed would be a private line to a minor. A team's chat has its id.
    function readsFeed(teamId) { return isMember(teamId) || watchesOver(stored('conversations', teamId)); }

    function isAuthored(id, fields) {
      let data = incoming();
      return isId(id) && isMe(ownerOf(id)) && isMember(data.teamId)
        && hasExactly(data, fields.concat(['teamId', 'authorId', 'createdAt']))
        && data.authorId == me() && data.createdAt == request.time;
    }

    match /posts/{postId} {
      function isValid(post) {
        return post.mediaKey == null ? isFilled(post.text, 4000) : isText(post.text, 4000) && isMyMedia(post.mediaKey);
      }

      allow get: if isAbsent();
      allow read: if readsFeed(resource.data.teamId);
      allow create: if isAuthored(postId, ['text', 'mediaKey']) && isValid(incoming());
      allow delete: if isMe(resource.data.authorId);

      match /comments/{commentId} {
        allow read: if readsFeed(stored('posts', postId).teamId);
        allow create: if isAuthored(commentId, ['postId', 'text']) && isFilled(incoming().text, 1000)
          && incoming().postId == postId && incoming().teamId == stored('posts', postId).teamId;
        allow delete: if isMe(resource.data.authorId);
      }
    }

    match /polls/{pollId} {
      function isOption(options, index) { return index >= options.size() || isName(options[index]); }

      function isValid(poll) {
        return isFilled(poll.question, 200) && poll.multi is bool && (poll.closesAt == null || isInstant(poll.closesAt))
          && isList(poll.options, 2, 6) && isOption(poll.options, 0) && isOption(poll.options, 1)
          && isOption(poll.options, 2) && isOption(poll.options, 3) && isOption(poll.options, 4) && isOption(poll.options, 5);
      }

      allow get: if isAbsent();
      allow read: if readsFeed(resource.data.teamId);
      allow create: if isAuthored(pollId, ['question', 'options', 'multi', 'closesAt']) && isValid(incoming());
      allow delete: if isMe(resource.data.authorId);

      match /votes/{userId} {
        // An empty choice withdraws the vote.
        function isValidVote(vote, poll) {
          return isMember(poll.teamId) && (poll.closesAt == null || now() < poll.closesAt)
            && hasExactly(vote, ['pollId', 'userId', 'optionIdx']) && vote.pollId == pollId && vote.userId == userId
            && isList(vote.optionIdx, 0, poll.multi ? 6 : 1) && vote.optionIdx.toSet().size() == vote.optionIdx.size()
            && vote.optionIdx.hasOnly([0, 1, 2, 3, 4, 5][0:poll.options.size()]);
        }

        allow read: if readsFeed(stored('polls', pollId).teamId);
        allow create, update: if isMe(userId) && isValidVote(incoming(), stored('polls', pollId));
      }
    }

    // Tabata

    match /tabataTemplates/{id} {
      function isValid(template) {
        return isRecordOf(['ownerId', 'name', 'prepSec', 'workSec', 'restSec', 'rounds', 'sets', 'setRestSec'])
          && isName(template.name) && isWhole(template.prepSec, 0, 600) && isWhole(template.workSec, 1, 3600)
          && isWhole(template.restSec, 0, 3600) && isWhole(template.setRestSec, 0, 3600)
          && isWhole(template.rounds, 1, 50) && isWhole(template.sets, 1, 20);
      }

      allow get: if isMe(ownerOf(id));
      allow list: if isMe(resource.data.ownerId);
      allow create, update: if isNewerFromOwner(id, 'ownerId') && (isTombstone('ownerId') || isValid(incoming()));
    }
  }
}
