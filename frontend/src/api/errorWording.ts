/** The user's wording for each problem code. The server's own messages are never shown. */
export const WORDING_BY_CODE: Record<string, string> = {
  network: 'We could not reach Kasoti. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  validationFailed: 'Some details are not right. Check them and try again.',

  invalidCredentials: 'That email and password do not match an account.',
  emailTaken: 'This email already has an account. Sign in instead.',
  roleAlreadyChosen: 'This account is already set up with another role.',

  attemptNotSubmitted: 'Solutions open after you submit the test.',

  imageTooLarge: 'That image is too large. Choose one under 10 MB.',
  unsupportedImage: 'That file is not an image we can read. Choose a photo or a screenshot.',
  topicExists: 'This chapter already has a topic with that name. Merge the two instead.',
  topicInUse: 'This topic has questions. Merge it into another topic instead.',
  unknownTopic: 'That topic is no longer available. Choose another one.',
  questionInTest: 'A test uses this question, so it cannot be deleted or change its type.',
  questionInPublishedTest: 'A published test uses this question, so it must stay published.',
  questionAttempted: 'Students have attempted this question, so none of its parts can be removed.',
  optionsReordered: 'Students have attempted this question, so its options must keep their order.',
  regradeRequired:
    'Students have attempted this question, so its answer changes only by a regrade.',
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
