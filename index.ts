import { registerApp } from '@/bootstrap/registerApp';
import { rulesetData } from '@/data/rulesetData';
import { createNativeServices } from '@/services/native/createNativeServices';

registerApp(() => createNativeServices(rulesetData));
