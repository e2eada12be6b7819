export const createBusiness = {};
