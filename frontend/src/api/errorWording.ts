/** The user's wording for each problem code. The server's own messages are never shown. */
export const WORDING_BY_CODE: Record<string, string> = {
  network: 'We could not reach Kasoti. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  validationFailed: 'Some details are not right. Check them and try again.',

  invalidCredentials: 'That email and password do not match an account.',
  emailTaken: 'This email already has an account. Sign in instead.',
  roleAlreadyChosen: 'This account is already set up with another role.',

  noPracticeQuestions: 'No questions match any more. Change your choices and try again.',
  practiceOutdated:
    'One of these questions is now in a test you have yet to take. Start a new practice.',

  attemptNotSubmitted: 'Solutions open after you submit the test.',
  attemptSubmitted: 'This test has already been submitted.',
  attemptExpired: 'The time is up, so this test has been submitted.',
  testIncomplete: 'A question in this test has no answer yet. Complete it first.',

  ownCode: 'That is your own code. Enter your friend’s.',
  friendRequestDeclined: 'This student declined your request. They can add you with your code.',
  tooManyFriends: 'You can have 200 friends and sent requests. Remove one first.',
  tooManyStudents: 'A mentor can follow 500 students, and this list is full.',
  unknownCode: 'That code is no longer valid.',
  notLinked: 'You are not linked to this student, so their reports are private.',

  storeNotConfigured: 'Payments are not available on this phone yet. Please try again later.',
  seriesUnlocked: 'This series is already unlocked for you.',

  postIdTaken: 'This was already posted before your last edit. Post again to add the new version.',
  threadHidden: 'This doubt is hidden until an editor reviews it, so it cannot take replies.',
  replyRefused: 'You cannot reply to this doubt.',

  imageTooLarge: 'That image is too large. Choose one under 10 MB.',
  unsupportedImage: 'That file is not an image we can read. Choose a photo or a screenshot.',
  topicExists: 'This chapter already has a topic with that name. Merge the two instead.',
  ncertSolutionExists: 'This question already has a solution.',
  topicInUse: 'This topic has questions. Merge it into another topic instead.',
  unknownTopic: 'That topic is no longer available. Choose another one.',
  questionInTest: 'A test uses this question, so it cannot be deleted or change its type.',
  questionInPublishedTest: 'A published test uses this question, so it must stay published.',
  questionAttempted: 'Students have attempted this question, so none of its parts can be removed.',
  optionsReordered:
    'Students have attempted this question, so its options must keep their order. To rewrite them, save after each option.',
  questionAlreadyReported: 'You have already reported this question. An editor will check it.',
  keyUnchanged: 'This is how the question is marked already. Go back to choose something else.',
  questionHasNoKey: 'This question has no answer yet. Add one in the question editor.',
  regradeRequired:
    'Students have attempted this question, so its answer changes only by a regrade.',

  testHasDraftQuestions: 'This test cannot be published while a question is a draft.',
  testAttempted: 'This test has been attempted, so its questions, marks and time are locked.',
  seriesHasTests: 'This series still has tests. Move or delete them first.',
  seriesHasPurchases: 'Students have bought this series, so it can only be unpublished.',
  seriesTestsChanged: 'A test has just joined this series. Check the order and save again.',

  downloadFailed: 'The file could not be downloaded. Check your connection and try again.',
  importStarted: 'This import has already started.',
  fileTooLarge: 'The limit is 200 MB, also once unzipped. Split the file and try again.',
  tooManyRows: 'The limit is 1,00,000 rows. Split the file and try again.',
  unsupportedFileFormat: 'Save it as XLSX without a password, or as CSV UTF-8, and try again.',
  fileNotUtf8:
    'It is not saved as UTF-8, so symbols would be garbled. Save it as CSV UTF-8 or XLSX.',
  fileDamaged: 'It is damaged or has a password. Save it again and choose the new copy.',
  tableNotFound: 'There is no CSV or XLSX sheet in it.',
  noRows: 'It has a header but no rows under it.',
  // The screen appends the fields that the server names.
  unclosedQuote: 'A quotation mark is never closed. Look at this row:',
  severalTables: 'Import one sheet at a time. This file has several:',
  missingColumns: 'Compare it with the template. These columns are missing:',
  repeatedColumn: 'These columns mean the same thing, so rename or remove one:',
};

/** Covers the codes that have no wording of their own. */
export const WORDING_BY_STATUS: Record<number, string> = {
  401: 'You were signed out. Sign in again to continue.',
  403: 'Your account does not have access to this.',
  404: 'We could not find this. It may have been removed.',
  409: 'This has changed since you opened it. Refresh and try again.',
  413: 'That is too large to send.',
  429: 'Too many tries. Wait a few minutes and try again.',
};

export const DEFAULT_WORDING = 'Something went wrong on our side. Please try again.';
