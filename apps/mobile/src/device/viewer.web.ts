/** The preview never lets a browser render a captured file. */
export const showInViewer = async (): Promise<boolean> => false;
