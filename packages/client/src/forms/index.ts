export * from './discardQuestion';
export * from './fieldProps';
export * from './useForm';
