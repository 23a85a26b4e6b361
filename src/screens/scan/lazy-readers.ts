export const loadParser = () => import('@/domain/bill-reading/read-bill');
export const loadRecognizer = () => import('@/device/bill-text/device-reader');
