export { NoticeBanner, type NoticeTarget } from './NoticeBanner';
