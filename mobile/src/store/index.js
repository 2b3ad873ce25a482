// What screens may use of the store.
import { deviceGateways } from '../gateways';
import { createStore } from './device/createStore';

let store;

/** The app's one store, started on first use. */
export const appStore = () => (store ??= createStore(deviceGateways()));

export {
  uploadMedia,
  useAppealMutation,
  useAskPhotoReviewMutation,
  useChangeProfileMutation,
  useDismissNoticeMutation,
  useEraseAccountMutation,
  useExportAccountMutation,
  useSaveProfileMutation,
} from './api/account';
export { deleteMedia, inOrder, keyOf, savePhotos } from './api/media';
export { useRemoveMatchMutation } from './api/chats';
export { useSaveFiltersMutation, useUndoPassMutation, useWithdrawLikeMutation } from './api/deck';
export {
  awaitCode,
  awaitedCode,
  useDeclareBirthDateMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from './api/entry';
export { useBlockMutation, useReportMutation, useUnblockMutation } from './api/safety';
export {
  useAskEmailChangeMutation,
  useCancelEmailChangeMutation,
  useEndOtherSessionMutation,
  useVerifyEmailChangeMutation,
} from './api/entryAccount';
export {
  useDecideCaseMutation,
  useDecidePostMutation,
  useDecideTogetherMutation,
  useGatherCopiesMutation,
  useReverseDecisionMutation,
} from './api/moderation';
export {
  useCase,
  useCaseCounts,
  useCaseGroup,
  useCases,
  useDecisions,
  useHealth,
  useOtherViewers,
} from './hooks/moderation';
export { useRestrictRoomMutation } from './api/rooms';
export {
  useDrawableCard,
  useLikeCounts,
  useLikesMode,
  useStateName,
  useSwipes,
} from './hooks/cards';
export { useDeck, useLikes, useLikesSent } from './hooks/deck';
export { useBanner, useMode, useOffline, usePreference, useSession } from './hooks/device';
export { useHideFrom, useSessions } from './hooks/entryAccount';
export { useLocation, useLocationRevocation } from './hooks/location';
export {
  useChatsBadge,
  useMatch,
  useMatchList,
  useUnseenMatch,
  useUnsentByMatch,
} from './hooks/matches';
export {
  useAccount,
  useBlocks,
  useConfig,
  useFilters,
  useOwnCard,
  usePasses,
  usePerson,
  useRooms,
} from './hooks/reads';
export {
  useInFront,
  useJustLiked,
  useMailPreview,
  usePhonePermission,
  useUnseen,
} from './hooks/notifications';
export { fetchUnseen, markSeen } from './api/notifications';
export { useOpeners } from './hooks/openers';
export { useStranded } from './hooks/outbox';
export { usePlan, useThread } from './hooks/thread';
export { joinRoom, leaveRoom } from './chats/rooms';
export { latestActivity, markRead } from './chats/matches';
export { hideBanner } from './chats/banner';
export { queueFarewell } from './outbox/outbox';
export { setLocked } from './device/lock';
export { dropCache } from './device/persistence';
export { signOut } from './session/session';
