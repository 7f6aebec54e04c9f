import { DELETION_PAGE } from '@multiservice/domain';
import { Platform } from 'react-native';
import { SERVER_URL } from '../../shared/api';

const page = Platform.OS === 'web' ? window.location : undefined;

export const PUBLIC_PAGE_URL = (page?.origin ?? SERVER_URL) + DELETION_PAGE;

/** The web build was opened at the address that the app stores list for deleting an account. */
export const IS_PUBLIC_PAGE = page?.pathname.replace(/\/$/, '') === DELETION_PAGE;
