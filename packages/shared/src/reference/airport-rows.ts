/**
 * Under each country and time zone, a row an airport. Sources and licences: docs/data.md.
 * IATA code|name|city|lat|lon|size (l, m or s)|radius in metres, unless 3000|other names and codes
 */
export const airportRows: Record<string, string> = {
  'AE Asia/Dubai': `
AAN|Al Ain Airport|Al Ain City|24.2617|55.6091|m|3100
AUH|Abu Dhabi International Airport|Abu Dhabi|24.4433|54.6528|l|4400|أبوظبي, ابوظبي
AZI|Bateen Airport|Abu Dhabi|24.4284|54.4596|m
DWC|Al Maktoum International Airport|Dubai|24.8846|55.155|l|4400|دبي, DXB, Dubai World Central
DXB|Dubai International Airport|Dubai|25.2503|55.3726|l|4300|دبي
FJR|Fujairah International Airport|Fujairah|25.1094|56.3306|m
RKT|Ras Al Khaimah International Airport|Ras Al Khaimah|25.6167|55.9412|m
SHJ|Sharjah International Airport|Sharjah|25.3304|55.5187|l|3200|الشارقة
ZDY|Dalma Island Airport|Dalmā Island|24.5083|52.3353|s`,
  'AF Asia/Kabul': `
FBD|Faizabad Airport|Fayzabad|37.1212|70.5181|s
HEA|Herat International Airport|Herāt|34.2127|62.226|m
KBL|Hamid Karzai International Airport|Kabul|34.5607|69.2115|m
KDH|Kandahar Airport|Kandahār|31.5069|65.8475|m
MZR|Mazar-I-Sharif Airport|Mazār-e Sharīf|36.7092|67.2085|m`,
  'AG America/Antigua': `
ANU|V.C. Bird International Airport|Antigua Island|17.1394|-61.7917|m
BBQ|Barbuda Codrington Airport|Barbuda Island|17.6364|-61.8267|m`,
  'AI America/Anguilla': `
AXA|Clayton J. Lloyd International Airport|Anguilla|18.2059|-63.0518|m`,
  'AL Europe/Tirane': `
TIA|Tirana International Airport|Tirana|41.4147|19.7205|l||Tiranë`,
  'AM Asia/Yerevan': `
EVN|Zvartnots International Airport|Yerevan|40.1473|44.3959|l|3500|Երևան
LWN|Shirak Airport|Gyumri|40.7503|43.8593|m`,
  'AO Africa/Luanda': `
CAB|Cabinda Airport|Cabinda|-5.597|12.1883|m
CBT|Catumbela Airport|Catumbela|-12.4833|13.4833|m
DUE|Dundo Airport||-7.4|20.8167|m
GXG|Negage Airport|Mbanza Negage|-7.7545|15.2878|m
LAD|4 de Fevereiro International Airport|Luanda|-8.862|13.2302|l|4000
MEG|Malanje Airport|Malanje|-9.5264|16.319|m
MSZ|Yuri Gagarin Airport|Mossamedes|-15.2583|12.1509|m
NBJ|Dr. Antonio Agostinho Neto International Airport|Luanda|-9.0468|13.5072|l|4000
NOV|Albano Machado (Huambo) Airport|Huambo|-12.8056|15.7572|m
SDD|Lubango Airport|Lubango|-14.9244|13.5767|m
SPP|Menongue Airport|Menongue|-14.6576|17.7198|m
SSY|M'Banza Congo Airport|Mbanza Kongo|-6.2739|14.2442|m
SZA|Soyo Airport|Soyo|-6.1406|12.3752|m
VPE|Ongiva Airport|Ondjiva|-17.0474|15.6896|m`,
  'AR America/Argentina/Buenos_Aires': `
AEP|Aeroparque Internacional Jorge Newbery|Buenos Aires|-34.5592|-58.4156|l||BUE
AFA|San Rafael Airport|San Rafael|-34.5892|-68.4006|m
BHI|Comandante Espora Airport|Bahía Blanca|-38.7286|-62.1669|m
BRC|San Carlos de Bariloche International Airport|San Carlos de Bariloche|-41.146|-71.1611|m
CNQ|Camba Punta Airport|Corrientes|-27.4497|-58.7622|m
COR|Ingeniero Aeronautico Ambrosio L.V. Taravella International Airport|Córdoba|-31.3158|-64.2119|m
CRD|General E. Mosconi International Airport|Comodoro Rivadavia|-45.7893|-67.4697|m
CTC|Catamarca Airport|Catamarca|-28.5955|-65.7516|m
EQS|Esquel Airport|Esquel|-42.9097|-71.1425|m
EZE|Ezeiza/Ministro Pistarini International Airport|Buenos Aires|-34.8233|-58.5359|l|3200|BUE
FTE|Comandante Armando Tola International Airport|El Calafate|-50.2842|-72.0537|m
IGR|Cataratas del Iguazu International Airport|Puerto Iguazú|-25.7315|-54.4763|m
IRJ|La Rioja Airport|La Rioja|-29.3816|-66.7958|m
LHS|Las Heras Airport|Las Heras|-46.5384|-68.966|m
LUQ|D. Cesar Raul Ojeda Airport|San Luis|-33.2744|-66.3586|m
MDQ|Astor Piazzolla International Airport|Mar del Plata|-37.9347|-57.5722|m
MDZ|El Plumerillo International Airport|Mendoza|-32.8279|-68.7989|m
NEC|Necochea Airport|Necochea|-38.4898|-58.8139|m
NQN|Presidente Peron International Airport|Neuquén|-38.949|-68.1557|m
PMQ|Perito Moreno Airport|Perito Moreno|-46.5364|-70.9836|m
PMY|El Tehuelche Airport|Puerto Madryn|-42.7591|-65.1028|m
PRA|General Justo Jose de Urquiza Airport|Paraná|-31.7947|-60.4803|m
PSS|Posadas Airport|Posadas|-27.3839|-55.9675|m
PUD|Puerto Deseado Airport|Puerto Deseado|-47.7353|-65.9041|m
REL|Trelew Airport|Trelew|-43.2105|-65.2703|m
RES|Resistencia Airport|Resistencia|-27.4514|-59.0508|m
RHD|Termas de Rio Hondo Airport|Termas de Río Hondo|-27.4968|-64.9364|m
ROS|Aeropuerto Internacional de Rosario Islas Malvinas|Rosario|-32.9036|-60.7846|m
RSA|Santa Rosa Airport|Santa Rosa|-36.5883|-64.2757|m
SDE|Santiago Del Estero Airport|Santiago del Estero|-27.7657|-64.3101|m
SFN|Santa Fe Airport|Santa Fe|-31.7167|-60.8167|m
SLA|Martin Miguel de Guemes International Airport|Salta|-24.8588|-65.4804|m
SST|Santa Teresita Airport|Santa Teresita|-36.5423|-56.7218|m
TUC|Teniente Benjamin Matienzo Airport|San Miguel de Tucumán|-26.8361|-65.1075|m
UAQ|San Juan Airport|San Juan|-31.5715|-68.4182|m
VDM|Gobernador Edgardo Castello Airport|Viedma|-40.87|-62.9965|m`,
  'AR America/Argentina/Cordoba': `
FMA|Formosa Airport|Formosa|-26.2128|-58.235|m`,
  'AR America/Argentina/Jujuy': `
JUJ|Gobernador H. Guzman Airport|San Salvador de Jujuy|-24.3927|-65.0978|m`,
  'AR America/Argentina/Rio_Gallegos': `
RGL|Piloto N. Fernandez Airport|Río Gallegos|-51.6088|-69.3127|m`,
  'AR America/Argentina/Salta': `
CPC|Aviador Carlos Campos Airport|San Martín de los Andes|-40.0754|-71.1372|m`,
  'AR America/Argentina/Ushuaia': `
RGA|Hermes Quijada Airport|Río Grande|-53.7792|-67.75|m
USH|Malvinas Argentinas Airport|Ushuaia|-54.8433|-68.2957|m`,
  'AS Pacific/Pago_Pago': `
FTI|Fitiuta Airport|Fitiuta|-14.2149|-169.426|m
PPG|Pago Pago International Airport|Pago Pago|-14.3337|-170.713|m`,
  'AT Europe/Vienna': `
GRZ|Graz Airport|Graz|46.9962|15.4432|m
INN|Innsbruck Airport|Innsbruck|47.2574|11.3515|m
KLU|Klagenfurt Airport|Klagenfurt am Wörthersee|46.6425|14.3378|m
LNZ|Linz Airport|Linz|48.2399|14.1933|m
SZG|Salzburg Airport|Salzburg|47.7938|13.0036|l
VIE|Vienna International Airport|Vienna|48.1057|16.5623|l|4400|Wien, Schwechat`,
  'AU Australia/Adelaide': `
ADL|Adelaide Airport|Adelaide|-34.9496|138.53|l|3100
CED|Ceduna Airport|Ceduna|-32.1238|133.7012|m
CPD|Coober Pedy Airport|Coober Pedy|-29.0401|134.7195|m
KGC|Kingscote Airport|Kingscote|-35.7093|137.5233|m
MGB|Mount Gambier Airport|Mount Gambier|-37.7441|140.7827|m
OLP|Olympic Dam Airport|Olympic Dam|-30.4839|136.8841|s
PLO|Port Lincoln Airport|Port Lincoln|-34.6033|135.8745|m
PUG|Port Augusta Airport|Port Augusta|-32.505|137.7145|m
PXH|Prominent Hill Airport|Prominent Hill Mine|-29.7104|135.527|s
WYA|Whyalla Airport|Whyalla|-33.0524|137.522|m`,
  'AU Australia/Brisbane': `
ABM|Northern Peninsula Airport|Bamaga|-10.9426|142.4503|s
AUU|Aurukun Airport|Aurukun|-13.3565|141.7219|s
BCI|Barcaldine Airport|Barcaldine|-23.5592|145.3019|m
BDB|Bundaberg Airport|Bundaberg|-24.8987|152.3219|m
BDD|Badu Island Airport|Badu Island|-10.1487|142.1717|s
BEU|Bedourie Airport|Bedourie|-24.3454|139.4598|m
BKQ|Blackall Airport|Blackall|-24.4342|145.4283|m
BNE|Brisbane Airport|Brisbane|-27.3803|153.12|l|4200
BQL|Boulia Airport|Boulia|-22.9127|139.9008|m
BUC|Burketown Airport|Burketown|-17.75|139.5333|s
BVI|Birdsville Airport|Birdsville|-25.8983|139.3433|m
CMA|Cunnamulla Airport|Cunnamulla|-28.0314|145.6161|m
CNC|Coconut Island Airport||-10.0502|143.0666|s
CNJ|Cloncurry Airport|Cloncurry|-20.6689|140.5085|m
CNS|Cairns Airport|Cairns|-16.8765|145.754|m
CTL|Charleville Airport|Charleville|-26.4133|146.2584|m
CTN|Cooktown Airport|Cooktown|-15.4433|145.1833|m
CUQ|Coen Airport|Coen|-13.7653|143.1191|m
DMD|Doomadgee Airport|Doomadgee|-17.9392|138.8216|s
EDR|Edward River Airport|Pormpuraaw|-14.9|141.6167|s
EMD|Emerald Airport|Emerald|-23.5686|148.1744|m
GIC|Boigu Island Airport||-9.2333|142.2167|s
GLT|Gladstone Airport|Gladstone|-23.8715|151.2235|m
HGD|Hughenden Airport|Hughenden|-20.8189|144.2244|s
HID|Horn Island Airport|Horn Island|-10.5833|142.2833|m
HVB|Hervey Bay Airport|Hervey Bay|-25.3199|152.8852|m
IRG|Lockhart River Airport|Lockhart River|-12.7856|143.3058|m
ISA|Mount Isa Airport|Mount Isa|-20.6676|139.4918|m
JCK|Julia Creek Airport|Julia Creek|-20.6683|141.7185|s
KRB|Karumba Airport|Karumba|-17.455|140.8317|s
KUG|Kubin Island Airport|Kubin|-10.2263|142.2198|s
KWM|Kowanyama Airport|Kowanyama|-15.4875|141.7483|m
LRE|Longreach Airport|Longreach|-23.432|144.2775|m
MCY|Sunshine Coast Airport|Sunshine Coast|-26.5932|153.0831|m
MKY|Mackay Airport|Mackay|-21.1763|149.1818|m
MOV|Moranbah Airport|Moranbah|-22.0606|148.0744|m
NLF|Darnley Island Airport|Darnley Island|-9.5845|143.7869|s
NTN|Normanton Airport|Normanton|-17.6854|141.0731|m
OKR|Yorke Island Airport|Yorke Island|-9.7516|143.4056|s
OKY|Oakey Airport|Oakey|-27.4067|151.735|m
ONG|Mornington Airport|Mornington Island|-16.6626|139.17|s
OOL|Gold Coast Airport|Gold Coast|-28.1662|153.5131|m
PPP|Whitsunday Coast Airport|Proserpine|-20.4889|148.5519|m
RCM|Richmond Airport|Richmond|-20.7004|143.1173|s
RMA|Roma Airport|Roma|-26.5436|148.7794|m
ROK|Rockhampton Airport|Rockhampton|-23.378|150.4784|m
SBR|Saibai Island Airport|Saibai Island|-9.3783|142.625|s
SGO|St. George Airport|Saint George|-28.0533|148.5939|s
SYU|Warraber Island Airport|Sue Islet|-10.2083|142.8167|s
THG|Thangool Airport|Thangool|-24.4942|150.5764|m
TSV|Townsville Airport|Townsville|-19.247|146.765|m
UBB|Mabuiag Island Airport||-9.95|142.1833|s
ULP|Quilpie Airport|Quilpie|-26.6082|144.2576|m
WEI|Weipa Airport|Weipa|-12.6813|141.9247|m
WIN|Winton Airport|Winton|-22.3637|143.0843|m
WNR|Windorah Airport|Windorah|-25.4167|142.6667|m
WTB|Toowoomba Wellcamp Airport|Toowoomba|-27.5586|151.795|m
XTG|Thargomindah Airport|Thargomindah|-27.9874|143.8152|m`,
  'AU Australia/Broken_Hill': `
BHQ|Broken Hill Airport|Broken Hill|-32.0006|141.4689|m`,
  'AU Australia/Darwin': `
ASP|Alice Springs Airport|Alice Springs|-23.8014|133.9034|m
AYQ|Connellan Airport|Uluru|-25.1909|130.9766|m
DRW|Darwin International Airport|Darwin|-12.4143|130.8795|l|3200
ELC|Elcho Island Airport|Elcho Island|-12.0198|135.5698|m
GOV|Nhulunbuy Airport|Nhulunbuy|-12.2696|136.8227|m
GTE|Groote Eylandt Airport|Groote Eylandt|-13.9739|136.46|m
MCV|Mcarthur River Airport|Here’s Your Chance Mine|-16.4425|136.084|s
MGT|Milingimbi Airport|Millingimbi Island|-12.0937|134.8935|s
MNG|Maningrida Airport|Maningrida|-12.0549|134.2323|m
SNB|Snake Bay Airport|Milikapiti|-11.4178|130.649|m
TCA|Tennant Creek Airport|Tennant Creek|-19.6335|134.1787|m`,
  'AU Australia/Hobart': `
BWT|Burnie Wynyard Airport|Burnie|-40.9989|145.7311|m
DPO|Devonport Airport|Devonport|-41.1721|146.4275|m
FLS|Flinders Island Airport|Flinders Island|-40.095|147.9967|s
HBA|Hobart International Airport|Hobart|-42.8373|147.5052|m
KNS|King Island Airport|King Island|-39.8798|143.8817|m
LST|Launceston Airport|Launceston|-41.5435|147.2053|m`,
  'AU Australia/Lindeman': `
HTI|Hamilton Island Airport|Hamilton Island|-20.3517|148.9485|m
MYI|Murray Island Airport|Murray Island|-9.9167|144.055|s
PMK|Palm Island Airport|Palm Island|-18.752|146.5794|s
XMY|Yam Island Airport|Yam Island|-9.9011|142.776|m`,
  'AU Australia/Lord_Howe': `
LDH|Lord Howe Island Airport|Lord Howe Island|-31.5408|159.0781|s`,
  'AU Australia/Melbourne': `
BXG|Bendigo Airport|Bendigo|-36.7376|144.3272|s
MBW|Moorabbin Airport|Melbourne|-37.9758|145.1022|m
MEL|Melbourne Airport|Melbourne|-37.6695|144.838|l|3400
MHU|Mount Hotham|Mount Hotham|-37.0481|147.335|m
MQL|Mildura Airport|Mildura|-34.2308|142.0845|m
PTJ|Portland Airport (Victoria)|Portland|-38.3191|141.4703|m`,
  'AU Australia/Perth': `
ALH|Albany Airport|Albany|-34.945|117.804|m
BME|Broome International Airport|Broome|-17.9526|122.2343|m
BQB|Busselton Margaret River Airport|Busselton|-33.6869|115.402|s
BWB|Barrow Island Airport|Barrow Island|-20.8613|115.407|s
BYP|Barimunya Airport|Barimunya|-22.6739|119.1661|s
CJF|Coondewanna Airport|Coondewanna Mine|-22.9666|118.8126|s
CKW|Christmas Creek Mine Airport|Christmas Creek Mine|-22.3556|119.6522|s
CVQ|Carnarvon Airport|Carnarvon|-24.8834|113.6636|m
EPR|Esperance Airport|Esperance|-33.6825|121.8304|m
FIZ|Fitzroy Crossing Airport|Fitzroy Crossing|-18.181|125.5608|m
GBW|Ginbata Airport|Sylvania|-22.5787|120.0394|m
GET|Geraldton Airport|Geraldton|-28.7961|114.702|m
GYZ|Gruyere Mine Airport|Gruyere Mine Camp|-28.034|123.814|s
KGI|Kalgoorlie-Boulder Airport|Kalgoorlie|-30.7852|121.4579|m
KNX|Kununurra Airport|Kununurra|-15.784|128.7127|m
KQR|Karara Airport|Karara|-29.2167|116.6867|s
KTA|Karratha Airport|Karratha|-20.7083|116.7701|m
LEA|Learmonth Airport|Learmonth|-22.2399|114.0943|m
LER|Leinster Airport|Leinster|-27.8393|120.7044|m
LNO|Leonora Airport|Leonora|-28.8793|121.3169|m
LVO|Laverton Airport|Laverton|-28.6144|122.4231|s
MJK|Shark Bay Airport|Monkey Mia|-25.8882|113.577|m
MKR|Meekatharra Airport|Meekatharra|-26.6111|118.546|m
MMG|Mount Magnet Airport|Mount Magnet|-28.1164|117.843|m
OCM|Boolgeeda Airport|Brockman 4 Mine|-22.54|117.275|s
ONS|Onslow Airport|Onslow|-21.6689|115.112|s
PBO|Paraburdoo Airport|Paraburdoo|-23.1739|117.748|m
PER|Perth Airport|Perth|-31.9446|115.9692|l|3300
PHE|Port Hedland International Airport|Port Hedland|-20.3779|118.6316|m
WLP|West Angelas Airport|West Angelas Mine|-23.1357|118.7074|s
WUN|Wiluna Airport|Wiluna|-26.6282|120.2201|m
ZNE|Newman Airport|Newman|-23.4165|119.8014|m`,
  'AU Australia/Sydney': `
ABX|Albury Airport|Albury|-36.0696|146.9545|m
ARM|Armidale Airport|Armidale|-30.5323|151.6149|m
AVV|Avalon Airport|Melbourne|-38.0408|144.4671|m
BHS|Bathurst Airport (New South Wales)|Bathurst|-33.4139|149.6552|m
BNK|Ballina Byron Gateway Airport|Ballina|-28.8376|153.5564|m
BRK|Bourke Airport|Bourke|-30.0387|145.947|m
CAZ|Cobar Airport|Cobar|-31.5368|145.7966|m
CBR|Canberra Airport|Canberra|-35.3054|149.1944|l|3200
CFS|Coffs Harbour Airport|Coffs Harbour|-30.3229|153.1153|m
CNB|Coonamble Airport|Coonamble|-30.9808|148.3783|m
DBO|Dubbo City Regional Airport|Dubbo|-32.2188|148.5696|m
GFF|Griffith Airport|Griffith|-34.2554|146.0627|m
LHG|Lightning Ridge Airport|Lightning Ridge|-29.4583|147.9833|m
LSY|Lismore Airport|Lismore|-28.8367|153.2634|m
MEB|Essendon Airport|Melbourne|-37.7304|144.9008|m
MIM|Merimbula Airport|Merimbula|-36.91|149.902|m
MRZ|Moree Airport|Moree|-29.4963|149.8502|m
MYA|Moruya Airport|Moruya|-35.9025|150.1472|m
NAA|Narrabri Airport|Narrabri|-30.3183|149.8291|m
NRA|Narrandera Airport|Narrandera|-34.7056|146.5117|m
NTL|Newcastle Airport|Newcastle|-32.796|151.835|m
OAG|Orange Airport|Orange|-33.3816|149.1245|m
OOM|Snowy Mountains Airport|Cooma|-36.2927|148.9715|m
PKE|Parkes Airport|Parkes|-33.1385|148.2329|m
PQQ|Port Macquarie Airport|Port Macquarie|-31.4314|152.8672|m
SYD|Sydney Airport|Sydney|-33.9503|151.183|l|4100
TMW|Tamworth Regional Airport|Tamworth|-31.0845|150.8485|m
TRO|Taree Airport|Taree|-31.8903|152.509|m
WGA|Wagga Wagga Airport|Wagga Wagga|-35.1599|147.4663|m
WGE|Walgett Airport|Walgett|-30.0333|148.1333|m
WOL|Shellharbour Airport|Wollongong|-34.5667|150.7833|m
WSI|Western Sydney Airport|Sydney|-33.8881|150.7147|l|4000`,
  'AW America/Aruba': `
AUA|Reina Beatrix International Airport|Aruba Island|12.5014|-70.0152|l`,
  'AX Europe/Mariehamn': `
MHQ|Mariehamn Airport|Mariehamn|60.1233|19.8967|m`,
  'AZ Asia/Baku': `
GBB|Gabala International Airport|Gabala|40.8212|47.719|m
GNJ|Gyandzha Airport|Ganja|40.7333|46.3167|m
GYD|Heydar Aliyev International Airport|Baku|40.4738|50.0469|l|3900|BAK, Bakı
LLK|Lankaran International Airport|Lankaran|38.7587|48.8063|s
NAJ|Nakhichevan Airport|Naxçıvan|39.1903|45.4589|m`,
  'BA Europe/Sarajevo': `
BNX|Banja Luka International Airport|Banja Luka|44.9333|17.3|m
OMO|Mostar Airport|Mostar|43.2856|17.8467|m
SJJ|Sarajevo International Airport|Sarajevo|43.8246|18.3315|l
TZL|Tuzla International Airport|Tuzla|44.4586|18.7248|m`,
  'BB America/Barbados': `
BGI|Grantley Adams International Airport|Bridgetown|13.0746|-59.4924|l|3200|Barbados`,
  'BD Asia/Dhaka': `
BZL|Barisal Airport|Barishal|22.7989|90.3014|m
CGP|Shah Amanat International Airport|Chattogram|22.2452|91.8152|m
CXB|Coxs Bazar Airport|Cox’s Bāzār|21.45|91.9667|m
DAC|Hazrat Shahjalal International Airport|Dhaka|23.8434|90.3977|l|3200|Dacca, ঢাকা
JSR|Jessore Airport|Jessore|23.177|89.1606|m
RJH|Rajshahi Airport|Rajshahi|24.4333|88.6167|m
SPD|Saidpur Airport|Saidpur|25.7593|88.909|m
ZYL|Osmani International Airport, Sylhet|Sylhet|24.9576|91.8705|m`,
  'BE Europe/Brussels': `
ANR|Antwerp International Airport|Antwerp|51.1892|4.4507|m
BRU|Brussels Airport|Brussels|50.8989|4.4895|l|3900|Bruxelles, Brussel, Zaventem
CRL|Brussels South Charleroi Airport|Brussels|50.4609|4.4563|l|3100|Bruxelles, Brussel
LGG|Liege Airport|Liège|50.6376|5.4444|m
OST|Ostend-Bruges International Airport|Ostend|51.1997|2.8636|m`,
  'BF Africa/Ouagadougou': `
BOY|Bobo Dioulasso Airport|Bobo-Dioulasso|11.1636|-4.3244|m
OUA|Ouagadougou International Airport|Ouagadougou|12.355|-1.5143|m`,
  'BG Europe/Sofia': `
BOJ|Bourgas Airport|Burgas|42.5701|27.5153|l|3200
PDV|Plovdiv Airport|Plovdiv|42.0678|24.8509|m
SOF|Sofia International Airport|Sofia|42.6963|23.4196|l|3200|София
VAR|Varna Airport|Varna|43.232|27.8252|l`,
  'BH Asia/Bahrain': `
BAH|Bahrain International Airport|Bahrain|26.2696|50.6341|l|3600|Manama, البحرين`,
  'BI Africa/Bujumbura': `
BJM|Bujumbura International Airport|Bujumbura|-3.3206|29.3201|m`,
  'BJ Africa/Porto-Novo': `
COO|Cotonou Airport|Cotonou|6.3539|2.3838|m`,
  'BL America/Guadeloupe': `
SBH|St. Barthelemy Airport|Saint Barthelemy|17.9044|-62.8436|m`,
  'BM Atlantic/Bermuda': `
BDA|L.F. Wade International Airport|Bermuda|32.364|-64.6787|m`,
  'BN Asia/Brunei': `
BWN|Brunei International Airport|Bandar Seri Begawan|4.9442|114.9285|l|3400`,
  'BO America/La_Paz': `
CBB|Jorge Wilstermann International Airport|Cochabamba|-17.414|-66.1789|m
CIJ|Capitan Anibal Arab Airport|Cobija|-11.0404|-68.7829|m
GYA|Guayaramerin Airport|Guayaramerín|-10.8206|-65.3456|s
LPB|El Alto International Airport|La Paz|-16.5133|-68.1923|m|3100
PSZ|Puerto Suarez Airport||-18.9805|-57.8238|m
RBQ|Rurrenabaque Airport|Rurrenabaque|-14.45|-67.55|s
RIB|Riberalta Airport|Riberalta|-11|-66|m
SRE|Alcantari International Airport|Sucre|-19.007|-65.2887|m
SRZ|El Trompillo Airport|Santa Cruz de la Sierra|-17.811|-63.1717|m
TJA|Capitan Oriel Lea Plaza Airport|Tarija|-21.5557|-64.7013|m
UYU|Uyuni Airport|Uyuni|-20.4413|-66.8574|s
VVI|Viru Viru International Airport|Santa Cruz de la Sierra|-17.6447|-63.1354|l|3300`,
  'BQ America/Curacao': `
BON|Flamingo International Airport|Bonaire Island|12.131|-68.2686|l
EUX|F D Roosevelt Airport|Oranjestad|17.4931|-62.9778|m
SAB|J. Yrausquin Airport|Saba Island|17.65|-63.2167|m`,
  'BR America/Belem': `
AJU|Santa Maria Airport|Aracaju|-10.9872|-37.0728|m
ATM|Altamira Airport|Altamira|-3.2531|-52.2539|m
AUX|Araguaina Airport|Araguaína|-7.2279|-48.2405|m
BEL|Val De Cans International Airport|Belém|-1.3791|-48.476|l
BPS|Porto Seguro International Airport|Porto Seguro|-16.4412|-39.0811|m
BRA|Barreiras Airport|Barreiras|-12.0731|-45.0083|s
BVS|Breves Airport|Breves|-1.6365|-50.4436|s
CAU|Caruaru Airport|Caruaru|-8.2824|-36.0135|s
CKS|Carajas Airport|Parauapebas|-6.1147|-50.0019|m
CPV|Joao Suassuna Airport|Campina Grande|-7.2667|-35.9|m
FOR|Pinto Martins – Fortaleza International Airport|Fortaleza|-3.7791|-38.5408|m
IMP|Imperatriz Airport|Imperatriz|-5.5313|-47.46|m
IOS|Ilheus/Bahia-Jorge Amado Airport|Ilhéus|-14.8159|-39.0333|m
ITB|Itaituba Airport|Itaituba|-4.242|-56.0005|m
JDO|Orlando Bezerra de Menezes Airport|Juazeiro do Norte|-7.2156|-39.2724|s
JPA|Presidente Castro Pinto International Airport|João Pessoa|-7.1454|-34.9482|m
LEC|Coronel Horacio de Mattos Airport|Lençóis|-12.4861|-41.2741|s
MAB|Maraba Airport|Marabá|-5.3686|-49.1381|m
MCP|Macapa International Airport|Macapá|0.0499|-51.0684|m
MCZ|Maceio-Zumbi dos Palmares International Airport|Maceió|-9.514|-35.7921|m
MEU|Monte Dourado Airport|Monte Dourado|-0.8833|-52.6|m
MVF|Dixsept Rosado Airport|Mossoró|-5.2019|-37.3643|m
NAT|Natal International Airport|Natal|-5.7698|-35.3666|m
PAV|Paulo Afonso Airport|Paulo Afonso|-9.4008|-38.2499|m
PHB|Parnaiba-Prefeito Dr. Joao Silva Filho International Airport|Parnaíba|-2.8943|-41.7305|m
PMW|Palmas–Brigadeiro Lysias Rodrigues International Airport|Palmas|-10.2947|-48.3577|m
PNZ|Petrolina International Airport|Petrolina|-9.3657|-40.5658|m
REC|Recife International Airport|Recife|-8.126|-34.9233|l|4000
SLZ|Marechal Cunha Machado International Airport|São Luís|-2.5833|-44.2367|m
SSA|Deputado Luis Eduardo Magalhaes International Airport|Salvador|-12.9086|-38.3225|l|4000
THE|Teresina Airport|Teresina|-5.0633|-42.8211|m
TUR|Tucurui Airport|Tucuruí|-3.786|-49.7203|m
UNA|Una Airport|Una|-15.3533|-38.9972|s
VDC|Glauber Rocha Airport|Vitória da Conquista|-14.9078|-40.9147|m`,
  'BR America/Boa_Vista': `
BAZ|Barcelos Airport|Barcelos|-0.9813|-62.9196|s`,
  'BR America/Campo_Grande': `
AFL|Alta Floresta Airport|Alta Floresta|-9.8725|-56.1048|m
BYO|Bonito Airport|Bonito|-21.2439|-56.4509|s
CGB|Marechal Rondon International Airport|Cuiabá|-15.6517|-56.1203|m
CGR|Campo Grande International Airport|Campo Grande|-20.47|-54.6739|m
CMG|Corumba Internacional Airport|Corumbá|-19.0111|-57.6722|m
OPS|Sinop Airport|Sinop|-11.8786|-55.5816|s
PMG|Ponta Pora International Airport|Ponta Porã|-22.55|-55.7|m
ROO|Rondonopolis Airport|Rondonópolis|-16.5843|-54.7248|m
TGQ|Tangara Da Serra Airport||-14.6564|-57.4486|s
TJL|Tres Lagoas Airport|Três Lagoas|-20.7536|-51.6813|s`,
  'BR America/Cuiaba': `
SMT|Sorriso Airport|Sorriso|-12.4728|-55.6689|s`,
  'BR America/Eirunepe': `
CZS|Cruzeiro do Sul International Airport|Cruzeiro do Sul|-7.5999|-72.7695|m`,
  'BR America/Fortaleza': `
JJD|Comte. Ariston Pessoa Regional Airport|Cruz|-2.9067|-40.3581|m
JSO|Sobral Regional Airport|Sobral|-3.6147|-40.2322|m`,
  'BR America/Manaus': `
CAF|Carauari Airport|Carauari|-4.8715|-66.8975|s
LBR|Labrea Airport|Lábrea|-7.279|-64.7695|s
MAO|Manaus International Airport – Eduardo Gomes|Manaus|-3.0386|-60.0497|l
MNX|Manicore Airport|Manicoré|-5.8167|-61.2833|m
SJL|Sao Gabriel da Cachoeira Airport|São Gabriel da Cachoeira|-0.1483|-66.9856|m
TFF|Tefe Airport|Tefé|-3.3798|-64.7242|m`,
  'BR America/Noronha': `
FEN|Fernando De Noronha Airport|Ilha de Fernando de Noronha|-3.85|-32.4167|m`,
  'BR America/Porto_Velho': `
BVB|Boa Vista Airport|Boa Vista|2.8458|-60.6909|m
BVH|Vilhena Airport|Vilhena|-12.6944|-60.0983|m
JPR|Ji-Parana Airport|Ji Paraná|-10.8706|-61.8467|s
OAL|Cacoal Airport|Cacoal|-11.4955|-61.4508|s
PVH|Porto Velho International Airport|Porto Velho|-8.7143|-63.8983|m
TBT|Tabatinga International Airport|Tabatinga|-4.2514|-69.9396|m`,
  'BR America/Recife': `
SET|Santa Magalhaes|Serra Talhada|-8.0627|-38.325|s`,
  'BR America/Rio_Branco': `
RBR|Rio Branco-Plácido de Castro International Airport|Rio Branco|-9.869|-67.8939|m`,
  'BR America/Santarem': `
GGF|Almeirim Airport|Almeirim|-1.4919|-52.5783|s
STM|Santarem-Maestro Wilson Fonseca Airport|Santarém|-2.4249|-54.7864|m
TMT|Trombetas Airport|Porto Trombetas|-1.4896|-56.3968|m`,
  'BR America/Sao_Paulo': `
AAX|Araxa Airport|Araxá|-19.5632|-46.9604|m
AQA|Araraquara Airport|Araraquara|-21.8066|-48.1369|m
ARU|Aracatuba Airport|Araçatuba|-21.1436|-50.4261|m
BSB|International Airport of Brasilia|Brasília|-15.8712|-47.9189|l|4000
CAC|Cascavel Airport|Cascavel|-25.0016|-53.5016|m
CAW|Bartolomeu Lisandro Airport|Campos dos Goytacazes|-21.7002|-41.3035|m
CCM|Criciuma Airport|Criciúma|-28.7257|-49.4245|m
CFB|Cabo Frio International Airport|Cabo Frio|-22.925|-42.0786|s
CGH|Sao Paulo Congonhas Airport|São Paulo|-23.6276|-46.6558|l||SAO
CLV|Nelson Ribeiro Guimaraes Airport|Caldas Novas|-17.7256|-48.6075|s
CNF|Tancredo Neves International Airport|Belo Horizonte|-19.6358|-43.9669|l|3400|BHZ, Confins
CWB|Afonso Pena International Airport|Curitiba|-25.5277|-49.1735|l
CXJ|Hugo Cantergiani Regional Airport|Caxias do Sul|-29.1951|-51.1875|m
FLN|Floripa Airport|Florianópolis|-27.672|-48.5419|l
GEL|Sepe Tiaraju Airport|Santo Ângelo|-28.2811|-54.1681|m
GIG|RIOgaleao International Airport|Rio de Janeiro|-22.8054|-43.2391|l|4200|RIO, Galeão
GPB|Tancredo Thomaz Faria Airport|Guarapuava|-25.3875|-51.5202|s
GRU|Sao Paulo-Guarulhos International Airport|São Paulo|-23.4319|-46.4681|l|3600|SAO
GVR|Governador Valadares Airport|Governador Valadares|-18.8962|-41.9832|m
GYN|Goiania Santa Genoveva Airport|Goiânia|-16.6326|-49.2266|m
IGU|Cataratas International Airport|Foz do Iguaçu|-25.5979|-54.4888|m
IPN|Vale do Aço Regional Airport|Ipatinga|-19.4707|-42.4876|m
IZA|Presidente Itamar Franco Airport|Juiz de Fora|-21.5131|-43.1731|m
JDF|Francisco De Assis Airport|Juiz de Fora|-21.7915|-43.3861|m
JJG|Humberto Bortoluzzi Regional Airport|Jaguaruna|-28.6753|-49.0603|s
JOI|Joinville-Lauro Carneiro de Loyola Airport|Joinville|-26.2236|-48.8011|m
JTC|Bauru-Arealva Airport|Bauru|-22.166|-49.0723|m
LAJ|Correia Pinto Airport|Lages|-27.7821|-50.2798|m
LDB|Londrina Airport|Londrina|-23.3285|-51.1377|m
MEA|Macae Airport|Macaé|-22.3418|-41.764|m
MGF|Regional De Maringa|Maringá|-23.4794|-52.0122|m
MII|Frank Miloye Milenkovich State Airport|Marília|-22.2|-49.9333|m
MOC|Montes Claros Airport|Montes Claros|-16.7078|-43.8172|m
NVT|Navegantes International Airport|Navegantes|-26.8799|-48.6494|m
PET|Pelotas–João Simões Lopes Neto International Airport|Pelotas|-31.7181|-52.3244|m
PFB|Passo Fundo Airport|Passo Fundo|-28.25|-52.3333|m
PGZ|Comte Antonio Amilton Beraldo Airport|Ponta Grossa|-25.1857|-50.1458|m
PLU|Pampulha Belo Horizonte Airport|Belo Horizonte|-19.8494|-43.9493|m
POA|Porto Alegre International Airport Salgado Filho|Porto Alegre|-29.9946|-51.1712|l
PPB|A. De Barros Airport|Presidente Prudente|-22.175|-51.4247|m
PTO|Juvenal Loureiro Cardoso Airport|Pato Branco|-26.2178|-52.6943|s
RAO|Dr. Leite Lopes State Airport|Ribeirão Preto|-21.1394|-47.7759|m
RIA|Santa Maria Airport|Santa Maria|-29.7106|-53.6875|m
SDU|Rio de Janeiro Santos Dumont Airport|Rio de Janeiro|-22.9106|-43.1632|l||RIO
SJK|Professor Urbano Ernesto Stumpf Airport|São José dos Campos|-23.2289|-45.8711|m
SJP|Sao Jose do Rio Preto Airport|São José do Rio Preto|-20.8149|-49.4062|m
TOW|Luis dal Canalle Filho Airport|Toledo|-24.6863|-53.6975|s
UBA|Uberaba Airport|Uberaba|-19.7647|-47.9661|m
UDI|Uberlandia Airport|Uberlândia|-18.8893|-48.2301|m
UMU|Umuarama Airport|Umuarama|-23.7983|-53.3133|s
URG|Ruben Berta Airport|Uruguaiana|-29.7834|-57.036|m
VCP|Viracopos International Airport|São Paulo|-23.0074|-47.1345|l|3200|SAO, Campinas
VIX|Eurico de Aguiar Salles Airport|Vitória|-20.2568|-40.2896|m
XAP|Chapeco Airport|Chapecó|-27.1324|-52.6604|m`,
  'BS America/Nassau': `
ATC|Arthur's Town Airport|Arthur’s Town|24.6286|-75.6714|m
AXP|Springpoint Airport|Spring Point|22.4418|-73.9708|m
BIM|Bimini International Airport|Bimini District|25.7001|-79.264|m
CCZ|Chub Cay Airport|Chub Cay|25.4175|-77.8814|m
CRI|Crooked Island Airport|Colonel Hill|22.7456|-74.1823|m
ELH|North Eleuthera International Airport|North Eleuthera District|25.4769|-76.6819|m
FPO|Grand Bahama International Airport|Freeport|26.5587|-78.6955|m
GGT|Exuma International Airport|George Town|23.564|-75.8725|m
GHB|Governor's Harbour Airport|Governor's Harbour District (historical)|25.2774|-76.3268|m
IGA|Inagua Airport|Matthew Town|20.9833|-73.6667|m
LGI|Deadmans Cay Airport|Long Island|23.1794|-75.0906|m
MHH|Marsh Harbour International Airport|Marsh Harbour|26.5134|-77.0771|m
MYG|Mayaguana Airport|Mayaguana|22.3767|-73.0183|m
NAS|Lynden Pindling International Airport|Nassau|25.0395|-77.4656|l|3200
SAQ|San Andros Airport|San Andros|25.05|-78.05|m
SML|Stella Maris Airport|Stella Maris|23.5833|-75.2681|m
TBI|New Bight Airport|Cat Island|24.315|-75.4536|m
TCB|Treasure Cay Airport|Treasure Cay|26.7453|-77.3912|m
TZN|South Andros Airport|South Andros|24.1584|-77.5888|m
ZSA|San Salvador Airport|San Salvador Island|24.06|-74.5331|m`,
  'BT Asia/Thimphu': `
BUT|Bathpalathang Airport|Jakar|27.563|90.7461|s
PBH|Paro Airport|Paro|27.4033|89.4247|m
YON|Yongphulla Airport|Trashigang|27.2564|91.5144|s`,
  'BW Africa/Gaborone': `
BBK|Kasane Airport|Kasane|-17.8306|25.1637|m
FRW|Phillip Gaonwe Matante International Airport|Francistown|-21.1558|27.469|m
GBE|Sir Seretse Khama International Airport|Gaborone|-24.5553|25.9182|l
MUB|Maun Airport|Maun|-19.9708|23.4306|m`,
  'BY Europe/Minsk': `
BQT|Brest Airport|Brest|52.1101|23.8982|m
GME|Gomel Airport|Homyel'|52.5261|31.0179|m
GNA|Grodno Airport|Hrodna|53.6058|24.0539|m
MSQ|Minsk National Airport|Minsk|53.8875|28.0415|l|3600|Мінск, Минск
MVQ|Mogilev Airport|Mahilyow|53.9575|30.0964|m`,
  'BZ America/Belize': `
BGK|Big Creek Airport|Big Creek|16.5194|-88.4079|m
BZE|Philip S.W. Goldson International Airport|Belize City|17.5399|-88.3046|l
CUK|Caye Caulker Airport|Caye Caulker|17.735|-88.0329|m
CYC|Caye Chapel Airport|Cay Chapel|17.6838|-88.045|m
CZH|Corozal Airport|Corozal|18.3823|-88.4107|m
DGA|Dangriga Airport|Dangriga|16.982|-88.2288|m
PLJ|Placencia Airport|Placencia|16.537|-88.3615|m
PND|Punta Gorda Airport|Punta Gorda|16.1024|-88.8078|m
SPR|San Pedro Airport|San Pedro|17.9171|-87.9657|m
TZA|Belize City Municipal Airport|Belize City|17.5158|-88.1944|m`,
  'CA America/Atikokan': `
YPL|Pickle Lake Airport|Pickle Lake|51.4465|-90.2141|m
YZS|Coral Harbour Airport|Coral Harbour|64.1883|-83.3542|m`,
  'CA America/Blanc-Sablon': `
YBX|Blanc Sablon Airport|Blanc-Sablon|51.4421|-57.1863|m
YHR|Chevery Airport|Chevery|50.4689|-59.6367|m
YIF|St-Augustin/Pakuashipi Airport|Pakuashipi|51.2167|-58.6667|m
ZGS|La Romaine Airport|La Romaine|50.2596|-60.674|s`,
  'CA America/Cambridge_Bay': `
YBB|Kugaaruk Airport|Kugaaruk|68.5382|-89.7918|m
YCB|Cambridge Bay Airport|Cambridge Bay|69.1|-105.1333|m
YCO|Kugluktuk Airport|Kugluktuk|67.8167|-115.144|m
YHK|Gjoa Haven Airport|Gjoa Haven|68.6355|-95.8498|m
YYH|Taloyoak Airport|Taloyoak|69.5461|-93.5761|m`,
  'CA America/Dawson_Creek': `
YDQ|Dawson Creek Airport|Dawson Creek|55.7333|-120.1833|m
YXJ|North Peace Regional Airport|Fort St. John|56.2448|-120.7351|m`,
  'CA America/Edmonton': `
HZP|Fort MacKay/Horizon Airport|Fort MacKay|57.3817|-111.7011|s
JHL|Albian Aerodrome|Fort MacKay|57.2239|-111.4189|s
YBY|Bonnyville Airport|Bonnyville|54.3048|-110.7508|m
YEG|Edmonton International Airport|Edmonton|53.3105|-113.565|l|4200
YFI|Firebag Aerodrome|Fort MacKay|57.2758|-110.9767|s
YLL|Lloydminster Airport|Lloydminster|53.313|-110.0727|m
YMM|Fort McMurray International Airport|Fort McMurray|56.6566|-111.224|m
YOJ|High Level Airport|High Level|58.6183|-117.1683|m
YPE|Peace River Airport|Peace River|56.2319|-117.4426|m
YPY|Fort Chipewyan Airport|Fort Chipewyan|58.768|-111.1141|m
YQL|Lethbridge Airport|Lethbridge|49.6319|-112.7917|m
YQU|Grande Prairie Airport|Grande Prairie|55.182|-118.8899|m
YXC|Canadian Rockies International Airport|Cranbrook|49.6144|-115.787|m
YXH|Medicine Hat Regional Airport|Medicine Hat|50.0211|-110.7246|m
YYC|Calgary International Airport|Calgary|51.1225|-114.0055|l|4600`,
  'CA America/Fort_Nelson': `
YYE|Northern Rockies Regional Airport|Fort Nelson|58.8332|-122.597|m`,
  'CA America/Goose_Bay': `
YDP|Nain Airport|Nain|56.5492|-61.6803|m
YHO|Hopedale Airport|Hopedale|55.4483|-60.2294|m
YMN|Makkovik Airport|Makkovik|55.0773|-59.1879|m
YNP|Natuashish Airport|Natuashish|55.9139|-61.1844|s
YRF|Cartwright Airport|Cartwright|53.6826|-57.0383|m
YRG|Rigolet Airport|Rigolet|54.1797|-58.4575|s
YSO|Postville Airport|Postville|54.9106|-59.7867|s
YWK|Wabush Airport|Wabush|52.9263|-66.874|m
YYR|Goose Bay Airport|Happy Valley-Goose Bay|53.3175|-60.4321|m
ZUM|Churchill Falls Airport|Churchill Falls|53.5628|-64.1092|s`,
  'CA America/Halifax': `
YBI|Black Tickle Airport|Black Tickle|53.4682|-55.7857|s
YGR|Iles De La Madeleine Airport|Îles de la Madeleine|47.4243|-61.7807|m
YHZ|Halifax Stanfield International Airport|Halifax|44.88|-63.5138|l|3100
YQY|JA Douglas McCurdy Sydney Airport|Sydney|46.1667|-60.05|m
YYG|Charlottetown Airport|Charlottetown|46.2885|-63.1192|m`,
  'CA America/Inuvik': `
YEV|Inuvik Mike Zubko Airport|Inuvik|68.3066|-133.4977|m`,
  'CA America/Iqaluit': `
XGR|Kangiqsualujjuaq Airport|Kangiqsualujjuaq|58.7114|-65.9928|m
YCY|Clyde River Airport|Clyde River|70.4861|-68.5165|m
YFB|Iqaluit Airport|Iqaluit|63.7566|-68.5561|m
YGT|Igloolik Airport|Igloolik|69.3647|-81.8165|m
YGZ|Grise Fiord Airport|Grise Fiord|76.4261|-82.9092|m
YIO|Pond Inlet Airport|Pond Inlet|72.6834|-77.9667|m
YLC|Kimmirut Airport|Kimmirut|62.85|-69.8833|m
YSK|Sanikiluaq Airport|Sanikiluaq|56.5369|-79.2501|m
YTE|Cape Dorset Airport|Kinngait|64.2333|-76.5333|m
YUX|Hall Beach Airport|Sanirajak|68.7833|-81.25|m`,
  'CA America/Moncton': `
YCL|Charlo Airport|Charlo|47.9909|-66.3288|m
YFC|Fredericton International Airport|Fredericton|45.8732|-66.5298|m
YQM|Greater Moncton International Airport|Moncton|46.1136|-64.6861|m
YSJ|Saint John Airport|Saint John|45.3159|-65.8971|m
ZBF|Bathurst Airport|Bathurst|47.6292|-65.7394|m`,
  'CA America/Pangnirtung': `
YVM|Qikiqtarjuaq Airport|Qikiqtarjuaq|67.5465|-64.0316|m
YXP|Pangnirtung Airport|Pangnirtung|66.145|-65.7137|m`,
  'CA America/Rankin_Inlet': `
YAB|Arctic Bay Airport|Arctic Bay|73.0049|-85.0275|s
YBK|Baker Lake Airport|Baker Lake|64.3|-96.0833|m
YCS|Chesterfield Inlet Airport|Chesterfield Inlet|63.3469|-90.7311|m
YEK|Arviat Airport|Arviat|61.0942|-94.0708|m
YRT|Rankin Inlet Airport|Rankin Inlet|62.81|-92.1002|m
YUT|Naujaat Airport|Naujaat|66.5248|-86.2286|m
YXN|Whale Cove Airport|Whale Cove|62.2333|-92.6|m`,
  'CA America/Regina': `
YBE|Uranium City Airport|Uranium City|59.5667|-108.4833|m
YNL|Points North Landing Airport||58.275|-104.0811|m
YPA|Prince Albert Glass Field Airport|Prince Albert|53.2159|-105.6766|m
YQR|Regina International Airport|Regina|50.4333|-104.6552|m
YSF|Stony Rapids Airport|Stony Rapids|59.2512|-105.8366|m
YVC|La Ronge Airport|La Ronge|55.1471|-105.267|m
YXE|Saskatoon International Airport|Saskatoon|52.1697|-106.6904|m
ZFD|Fond Du Lac Airport|Fond-du-Lac|59.3342|-107.1812|m
ZWL|Wollaston Lake Airport|Wollaston Lake|58.1067|-103.1683|m`,
  'CA America/Resolute': `
YRB|Resolute Bay Airport|Resolute|74.7167|-94.9667|m`,
  'CA America/St_Johns': `
YAY|St. Anthony Airport|St. Anthony|51.3919|-56.0832|m
YDF|Deer Lake Regional Airport|Deer Lake|49.2103|-57.3997|m
YJT|Stephenville Airport|Stephenville|48.5437|-58.553|m
YMH|Mary's Harbour Airport|Mary's Harbour|52.303|-55.8478|m
YQX|Gander International Airport|Gander|48.9462|-54.5702|m
YYT|St. John's International Airport|St. John's|47.617|-52.7536|l|3200`,
  'CA America/Thunder_Bay': `
YQT|Thunder Bay International Airport|Thunder Bay|48.3718|-89.3117|m`,
  'CA America/Toronto': `
AKV|Akulivik Airport|Akulivik|60.8186|-78.1486|m
XKS|Kasabonika Airport|Kasabonika|53.52|-88.6467|m
YAM|Sault Ste. Marie Airport|Sault Ste. Marie|46.4853|-84.4999|m
YAT|Attawapiskat Airport|Attawapiskat|52.9276|-82.432|m
YBC|Baie-Comeau Airport|Baie-Comeau|49.1332|-68.199|m
YBG|Saguenay-Bagotville Airport|Saguenay|48.3334|-70.9859|m
YER|Fort Severn Airport|Fort Severn|56.0177|-87.6775|m
YFA|Fort Albany Airport|Fort Albany|52.2014|-81.6969|m
YFH|Fort Hope Airport|Fort Hope|51.5593|-87.898|m
YGK|Kingston/Norman Rogers Airport|Kingston|44.2195|-76.5937|m
YGL|La Grande Riviere|Radisson|53.6297|-77.7064|m
YGP|Michel-Pouliot Gaspe Airport|Gaspé|48.7764|-64.476|m
YGV|Havre St. Pierre Airport|Havre-Saint-Pierre|50.282|-63.6114|m
YGW|Kuujjuarapik Airport|Kuujjuarapik|55.2792|-77.7667|m
YHM|Hamilton International Airport|Toronto|43.1764|-79.9353|m
YHU|St. Hubert Airport|Montréal|45.5163|-73.4208|m
YIK|Ivujivik Airport|Ivujivik|62.4172|-77.9253|m
YKF|Region of Waterloo International Airport|Toronto|43.459|-80.3851|m
YKG|Kangirsuk Airport|Kangirsuk|60.0231|-70.0046|m
YKL|Schefferville Airport|Schefferville|54.8047|-66.8047|m
YKQ|Waskaganish Airport|Waskaganish|51.4733|-78.7583|m
YKU|Chisasibi Airport|Chisasibi|53.8068|-78.9241|s
YLH|Lansdowne House Airport||52.1968|-87.9343|m
YMO|Moosonee Airport|Moosonee|51.2911|-80.6042|m
YMT|Chibougamau Airport|Chibougamau|49.7719|-74.528|m
YMX|Mirabel International Airport|Montréal|45.682|-74.0052|m
YNA|Natashquan Airport|Natashquan|50.1898|-61.7892|m
YNC|Wemindji Airport|Wemindji|53.0106|-78.8311|m
YND|Gatineau Airport|Ottawa|45.5206|-75.5628|m
YNS|Nemiscau Airport|Nemiscau|51.6911|-76.1356|m
YOW|Ottawa International Airport|Ottawa|45.324|-75.6671|l|3300
YPH|Inukjuak Airport|Inukjuak|58.4719|-78.077|m
YPJ|Aupaluk Airport|Aupaluk|59.2967|-69.5997|m
YPN|Port-Menier Airport|Port-Menier|49.8371|-64.2911|m
YPO|Peawanuk Airport|Peawanuck|54.9833|-85.4333|m
YPX|Puvirnituq Airport|Puvirnituq|60.0521|-77.2876|m
YQB|Quebec City Jean Lesage International Airport|Québec|46.7911|-71.3937|l
YQC|Quaqtaq Airport|Quaqtaq|61.0464|-69.6178|m
YQG|Windsor International Airport|Windsor|42.2791|-82.9559|m
YQN|Nakina Airport|Nakina|50.183|-86.6992|m
YRJ|Roberval Airport|Roberval|48.5223|-72.2673|m
YSB|Greater Sudbury Airport|Greater Sudbury|46.623|-80.7959|m
YTQ|Tasiujuaq Airport|Tasiujaq|58.6678|-69.9563|m
YTS|Timmins Victor M. Power Airport|Timmins|48.5664|-81.3716|m
YTZ|Billy Bishop Toronto City Airport|Toronto|43.6292|-79.3962|l||YTO
YUD|Umiujaq Airport|Umiujaq|56.5361|-76.5183|m
YUL|Montreal-Pierre Elliott Trudeau International Airport|Montréal|45.469|-73.7405|l|3700|YMQ, Dorval
YUY|Rouyn-Noranda Airport|Rouyn-Noranda|48.2118|-78.829|m
YVO|Val-d'Or Airport|Val-d'Or|48.0526|-77.7886|m
YVP|Kuujjuaq Airport|Kuujjuaq|58.1002|-68.418|m
YWB|Kangiqsujuaq Airport|Kangiqsujuaq|61.5885|-71.9294|m
YWP|Webequie Airport|Webequie|52.9597|-87.3689|m
YXU|London International Airport|London|43.028|-81.1497|m
YYB|Jack Garland Airport|North Bay|46.3568|-79.4273|m
YYY|Mont Joli Airport|Mont-Joli|48.6091|-68.2093|m
YYZ|Pearson International Airport|Toronto|43.6764|-79.6307|l|4200|YTO
YZG|Salluit Airport|Salluit|62.1794|-75.6672|m
YZV|Sept-Iles Airport|Sept-Îles|50.2175|-66.264|m
ZEM|East Main Airport|Eastmain|52.2264|-78.5225|m
ZKE|Kashechewan Airport|Kashechewan|52.2825|-81.6778|m`,
  'CA America/Vancouver': `
QBC|Bella Coola Airport|Bella Coola|52.3876|-126.5955|m
YAA|Anahim Lake Airport|Anahim Lake|52.4569|-125.3073|m
YAL|Alert Bay Airport|Alert Bay|50.5833|-126.9167|m
YAZ|Tofino Long Beach Airport|Tofino|49.0782|-125.7686|m
YBL|Campbell River Airport|Campbell River|49.9517|-125.2681|m
YCD|Nanaimo Airport|Nanaimo|49.0532|-123.873|m
YCG|West Kootenay Regional Airport|Castlegar|49.2956|-117.6322|m
YDL|Dease Lake Airport|Dease Lake|58.4246|-130.0252|s
YKA|Kamloops Airport|Kamloops|50.7054|-120.442|m
YLW|Kelowna International Airport|Kelowna|49.9515|-119.3814|m
YPR|Prince Rupert Airport|Prince Rupert|54.2872|-130.4408|m
YPW|Powell River Airport|Powell River|49.8336|-124.4996|m
YPZ|Burns Lake Airport|Burns Lake|54.3764|-125.9515|m
YQQ|Comox Valley Airport|Comox|49.7109|-124.887|m
YQZ|Quesnel Airport|Quesnel|53.0267|-122.5097|m
YVR|Vancouver International Airport|Vancouver|49.1932|-123.1828|l|3400
YWL|Williams Lake Airport|Williams Lake|52.1847|-122.0444|m
YXS|Prince George Airport|Prince George|53.8894|-122.6751|l
YXT|Northwest Regional Airport|Terrace|54.472|-128.5765|m
YXX|Abbotsford International Airport|Vancouver|49.02|-122.36|l
YYD|Smithers Airport|Smithers|54.8256|-127.1803|m
YYF|Penticton Airport|Penticton|49.4647|-119.6|m
YYJ|Victoria International Airport|Victoria|48.6485|-123.426|l
YZP|Sandspit Airport|Sandspit|53.2543|-131.8143|m
YZT|Port Hardy Airport|Port Hardy|50.6806|-127.3639|m
YZZ|Trail|Trail|49.0667|-117.6|s
ZEL|Bella Bella Airport|Bella Bella|52.185|-128.1567|m
ZMT|Masset Airport|Masset|54.0222|-132.1178|m`,
  'CA America/Whitehorse': `
YDA|Dawson City Airport|Dawson City|64.0455|-139.1171|m
YOC|Old Crow Airport|Old Crow|67.5681|-139.8492|m
YQH|Watson Lake Airport|Watson Lake|60.1236|-128.825|m
YXY|Whitehorse Airport|Whitehorse|60.7167|-135.0667|m`,
  'CA America/Winnipeg': `
ILF|Ilford Airport|Ilford|56.0516|-95.6205|m
MSA|Muskrat Dam Airport|Muskrat Dam|53.4414|-91.7628|m
XTL|Tadoule Lake Airport|Tadoule Lake|58.708|-98.5134|m
YAC|Cat Lake Airport|Cat Lake|51.7272|-91.8244|m
YAG|Fort Frances Municipal Airport|Fort Frances|48.6528|-93.4472|m
YBR|Brandon Municipal Airport|Brandon|49.9087|-99.9468|m
YBT|Brochet Airport|Brochet|57.8885|-101.679|m
YBV|Berens River Airport|Berens River|52.3587|-97.0214|m
YDN|Dauphin Airport|Dauphin|51.1|-100.05|m
YFO|Flin Flon Airport|Flin Flon|54.6833|-101.6833|m
YGO|Gods Lake Narrows Airport|Gods Lake Narrows|54.5577|-94.4912|m
YGX|Gillam Airport|Gillam|56.3575|-94.7106|m
YHD|Dryden Regional Airport|Dryden|49.8306|-92.7471|m
YHP|Poplar Hill Airport|Poplar Hill First Nation|52.1133|-94.2556|s
YIV|Island Lake Airport|Garden Hill|53.8568|-94.653|m
YNE|Norway House Airport|Norway House|53.9542|-97.8458|m
YNO|North Spirit Lake Airport|North Spirit Lake|52.4907|-92.975|s
YOH|Oxford House Airport|Oxford House|54.9342|-95.2767|m
YPM|Pikangikum Airport|Pikangikum|51.8174|-93.9729|m
YQD|The Pas Airport|The Pas|53.9667|-101.1|m
YQK|Kenora Airport|Kenora|49.7875|-94.3583|m
YRL|Red Lake Airport|Red Lake|51.0688|-93.8001|m
YST|St. Theresa Point Airport|St. Theresa Point|53.8461|-94.8516|m
YTH|Thompson Airport|Thompson|55.7975|-97.8605|m
YTL|Big Trout Airport|Kitchenuhmaykoosib Inninuwug First Nation|53.8159|-89.8895|m
YVZ|Deer Lake Airport|Deer Lake|52.6558|-94.0614|m
YWG|Winnipeg James Armstrong Richardson International Airport|Winnipeg|49.91|-97.2337|l|3300
YXL|Sioux Lookout Airport|Sioux Lookout|50.1152|-91.903|m
YYL|Lynn Lake Airport|Lynn Lake|56.8594|-101.0703|m
YYQ|Churchill Airport|Churchill|58.7392|-94.0533|m
ZGI|Gods River Airport|Gods River|54.8391|-94.0797|m
ZPB|Sachigo Lake Airport|Sachigo Lake|53.8906|-92.1953|m
ZRJ|Round Lake Airport|North Caribou Lake First Nation|52.95|-91.3167|m
ZSJ|Sandy Lake Airport|Sandy Lake|53.0642|-93.3444|m
ZTM|Shamattawa Airport|Shamattawa|55.8585|-92.0804|m`,
  'CA America/Yellowknife': `
LAK|Aklavik Airport|Aklavik|68.2222|-134.9858|m
YCK|Colville Lake/Tommy Kochon|Colville Lake|67.0333|-126.083|s
YFJ|Wekweeti Airport|Snare Lake|64.1906|-114.0756|s
YFS|Fort Simpson Airport|Fort Simpson|61.7603|-121.237|m
YGH|Fort Good Hope Airport|Fort Good Hope|66.2408|-128.651|m
YHI|Ulukhaktok/Holman Airport|Ulukhaktok|70.7631|-117.806|m
YHY|Hay River Airport|Hay River|60.8456|-115.7783|m
YLE|Whati Airport|Whatì|63.1329|-117.2432|s
YPC|Paulatuk (Nora Aliqatchialuk Ruben) Airport|Paulatuk|69.3551|-124.0747|m
YRA|Gameti/Rae Lakes Airport|Gamèti|64.1169|-117.3117|m
YSG|Lutselke Airport|Łutselk'e|62.4183|-110.682|m
YSM|Fort Smith Airport|Fort Smith|60.0167|-111.9667|m
YSY|Sachs Harbour (D. Nasogaluak Jr. Saaryuaq) Airport|Sachs Harbour|71.9914|-125.241|m
YVQ|Norman Wells Airport|Norman Wells|65.2779|-126.7934|m
YWJ|Deline Airport|Deline|65.2111|-123.436|m
YZF|Yellowknife Airport|Yellowknife|62.4709|-114.4375|m
ZFM|Fort Mcpherson Airport|Fort McPherson|67.4075|-134.8621|m
ZFN|Tulita Airport|Tulita|64.9167|-125.5667|m`,
  'CC Indian/Cocos': `
CCK|Cocos Islands Airport|Cocos Islands|-12.1913|96.8337|m`,
  'CD Africa/Kinshasa': `
BDT|Gbadolite Airport|Gbadolite|4.2532|20.9753|m
FDU|Bandundu Airport|Bandundu Province|-3.3056|17.3833|m
FIH|N'djili International Airport|Kinshasa|-4.3872|15.4422|l|3600
GMA|Gemena Airport|Gemena|3.2353|19.7711|m
KKW|Kikwit Airport|Kikwit|-5.0361|18.7803|m
MDK|Mbandaka Airport|Mbandaka|0.0225|18.2886|m`,
  'CD Africa/Lubumbashi': `
BUX|Bunia Airport|Bunia|1.5658|30.2208|m
FBM|Lubumbashi International Airport|Lubumbashi|-11.5897|27.5285|m
FKI|Kisangani Bangoka International Airport|Kisangani|0.4817|25.3381|m
FMI|Kalemie Airport|Kalemie|-5.8756|29.25|m
GOM|Goma Airport|Goma|-1.6699|29.2383|m
IRP|Matari Airport|Isiro|2.8275|27.5883|m
KGA|Kananga Airport|Kananga|-5.9|22.4691|m
KND|Kindu Airport|Kindu|-2.9192|25.9153|m
KWZ|Kolwezi Airport|Kolwezi|-10.7667|25.5069|m
MJM|Mbuji Mayi Airport|Mbuji-Mayi|-6.1212|23.569|m`,
  'CF Africa/Bangui': `
BGF|Bangui-M'poko International Airport|Bangui|4.3961|18.5203|m`,
  'CG Africa/Brazzaville': `
BZV|Maya Maya Airport|Brazzaville|-4.2492|15.2531|m
DIS|Dolisie Airport|Dolisie|-4.211|12.6669|m
PNR|Pointe Noire Airport|Pointe-Noire|-4.8158|11.8841|m`,
  'CH Europe/Zurich': `
ACH|Altenrhein Airport|Altenrhein|47.4833|9.5667|m
BRN|Bern Airport|Bern|46.9117|7.5036|m
GVA|Geneve Airport|Geneva|46.2381|6.109|l|3500|Genf, Ginevra
LUG|Lugano Airport|Lugano|46.0024|8.9098|m
ZRH|Zurich Airport|Zürich|47.4643|8.5457|l|3800|Zuerich, Kloten`,
  'CI Africa/Abidjan': `
ABJ|Felix Houphouet Boigny Airport|Abidjan|5.2614|-3.9263|m
BYK|Bouake Airport|Bouaké|7.7366|-5.0695|m
HGO|Korhogo Airport|Korhogo|9.3894|-5.5543|m
SPY|San Pedro Airport|San-Pédro|4.7467|-6.6589|m`,
  'CK Pacific/Rarotonga': `
AIT|Aitutaki Airport|Aitutaki|-18.8376|-159.761|s
RAR|Rarotonga Airport|Rarotonga|-21.1999|-159.7985|m`,
  'CL America/Punta_Arenas': `
PUQ|Pres Ibanez Airport|Punta Arenas|-53.0054|-70.8431|m`,
  'CL America/Santiago': `
ANF|Andres Sabella Galvez International Airport|Antofagasta|-23.449|-70.4408|m
ARI|Chacalluta Airport|Arica|-18.3498|-70.3356|m
BBA|Balmaceda Airport|Balmaceda|-45.9167|-71.695|m
CCP|Carriel Sur Airport|Concepción|-36.7771|-73.0594|m
CJC|El Loa Airport|Calama|-22.4951|-68.9084|m
CPO|Chamonate Airport|Copiapó|-27.2613|-70.7792|m
ESR|El Salvador Airport|El Salvador|-26.3153|-69.7653|m
IQQ|Diego Aracena International Airport|Iquique|-20.5353|-70.1813|m
LSC|La Florida Airport|La Serena|-29.9173|-71.2037|m
MHC|Mocopulli Airport|Castro|-42.3461|-73.7139|s
PMC|El Tepual Airport|Puerto Montt|-41.4337|-73.0983|m
PNT|Teniente J. Gallardo Airport|Puerto Natales|-51.6687|-72.5291|m
SCL|Santiago International Airport|Santiago|-33.3909|-70.7945|l|3800|Santiago de Chile
ZAL|Pichoy Airport|Valdivia|-39.6499|-73.0862|m
ZCO|La Araucania International Airport|Temuco|-38.925|-72.6514|m
ZOS|Canal Bajo Airport|Osorno|-40.6078|-73.0556|m`,
  'CL Pacific/Easter': `
IPC|Mataveri International Airport|Easter Island|-27.1648|-109.422|m`,
  'CM Africa/Douala': `
DLA|Douala International Airport|Douala|4.0135|9.717|m
GOU|Garoua Airport|Garoua|9.3361|13.3756|m
MVR|Salak Airport|Maroua|10.4522|14.2564|m
NGE|Ngaoundere Airport|Ngaoundéré|7.3591|13.5619|m
NSI|Yaounde Nsimalen Airport|Yaoundé|3.7226|11.5533|m`,
  'CN Asia/Shanghai': `
ACF|Alaer Talimu Airport|Ālā'ĕr|40.4331|81.2587|s
ACX|Xingyi Wanfenglin Airport|Xingyi|25.0856|104.9594|m
AEB|Baise Bama Airport|Baise|23.7195|106.9678|m
AKA|Ankang Fuqiang Airport|Ankang|32.7081|108.931|s
AKU|Aksu Airport|Aqsu|41.26|80.2926|m
AOG|Anshan Teng'ao Airport|Anshan|41.1053|122.854|m
AQG|Anqing Tianzhushan Airport|Anqing|30.5825|117.0509|m
AVA|An Shun/Huang Guo Shu Airport|Anshun|26.26|105.8728|m
AXF|Alxa Left Banner Bayanhot Airport|Alxa Left Banner|38.7483|105.5886|m
BAR|Qionghai Bo'ao Airport|Qionghai|19.1394|110.4568|m
BAV|Baotou Erliban Airport|Baotou|40.5634|109.9985|m
BFJ|Bijie Feixiong Airport|Bijie|27.2667|105.471|m
BFY|Bengbu Tenghu Airport|Bengbu|33.1663|117.0583|m
BHY|Beihai Fucheng Airport|Beihai|21.5431|109.2887|m
BPE|Qinhuangdao Beidaihe Airport|Qinhuangdao|39.6657|119.0597|m
BPL|Bole Alashankou Airport|Bole|44.8955|82.3001|m
BPX|Changdu Bangda Airport|Qamdo|30.5558|97.1067|m
BSD|Baoshan Airport|Baoshan|25.0552|99.1614|m
BZX|Bazhong Enyang Airport|Enyang|31.738|106.645|m
CAN|Guangzhou Baiyun International Airport|Guangzhou|23.3826|113.3012|l|5100|Canton, 广州
CDE|Chengde Puning Airport|Chengde|41.1225|118.0739|m
CGD|Changde Airport|Changde|28.9245|111.6389|m
CGO|Zhengzhou Xinzheng International Airport|Zhengzhou|34.5264|113.8505|l|4000|郑州
CGQ|Changchun Longjia International Airport|Changchun|43.9962|125.685|l|3100
CHG|Chaoyang Airport|Chaoyang|41.5451|120.4372|m
CIF|Chifeng Yulong Airport|Chifeng|42.235|118.908|m
CIH|Changzhi Wangcun Airport|Changzhi|36.2459|113.1216|s
CKG|Chongqing Jiangbei International Airport|Chongqing|29.7278|106.6574|l|4800|重庆
CNI|Changhai Airport|Changhai Xian|39.267|122.6639|m
CQW|Chongqing Xiannyushan Airport|Wulong District|29.4658|107.6922|m
CSX|Changsha Huanghua International Airport|Changsha|28.192|113.2235|l|3500|长沙
CTU|Chengdu Shuangliu International Airport|Chengdu|30.5566|103.9455|l|5800|成都
CWJ|Cangyuan Washan Airport|Cangyuan Va Autonomous County|23.2749|99.3713|m
CZX|Changzhou Airport|Changzhou|31.9141|119.7798|m
DAT|Datong Yungang Airport|Datong|40.0555|113.4814|s
DBC|Baicheng Chang'an Airport|Baicheng|45.505|123.0189|m
DCY|Daocheng Yading Airport|Daocheng Xian|29.3163|100.0603|m
DDG|Dandong Langtou Airport|Dandong|40.0324|124.2808|m
DDR|Xigaze Dingri Airport|Rikaze|28.6046|86.798|m
DIG|Diqing Shangri-La Airport|Dêqên Tibetan Autonomous Prefecture|27.7958|99.6806|m
DLC|Dalian International Airport|Dalian|38.9656|121.539|l|3200|大连
DLU|Dali Airport|Dali|25.6514|100.3232|m
DNH|Dunhuang Airport|Dunhuang|40.1611|94.8092|m
DOY|Dongying Airport|Dongying|37.5086|118.788|m
DQA|Daqing Sartu Airport|Daqing|46.747|125.134|s
DSN|Ordos Ejin Horo International Airport|Ordos|39.4967|109.8605|m
DTU|Wudalianchi Dedu Airport|Wudalianchi|48.445|126.133|m
DXJ|Xiangxi Biancheng Airport||28.4972|109.5218|s
DYG|Zhangjiajie Hehua Airport|Zhangjiajie|29.1071|110.4457|s
DZH|Dazhou Jinya Airport|Dazhou|31.04|107.44|m
EHU|Ezhou Huahu Airport|Ezhou|30.3412|115.0393|l|4000
EJN|Ejin Banner Taolai Airport|Ejina Banner|42.0156|101.0006|s
ENH|Xujiaping Airport|Enshi|30.3219|109.482|m
ENY|Yan'an Nanniwan Airport|Yan’an|36.4764|109.4653|m
ERL|Erenhot Saiwusu International Airport|Erenhot|43.4267|112.0984|m
FOC|Changle International Airport|Fuzhou|25.9347|119.6632|l|4000|福州
FUG|Fuyang Airport|Fuyang|32.8822|115.7344|m
FUO|Fuoshan Airport|Foshan|23.0812|113.0714|m
FYJ|Fuyuan Dongji Airport|Fuyuan|48.1972|134.3633|m
FYN|Fuyun Koktokay Airport|Fuyun|46.8011|89.5383|m
GMQ|Golog Maqin Airport|Maqin County|34.4158|100.3111|m
GOQ|Golmud Airport|Golmud|36.4046|94.7893|m
GXH|Gannan Xiahe Airport|Xiahe County|34.8106|102.6447|m
GYS|Guang Yuan Airport|Guangyuan|32.395|105.6997|m
GYU|Guyuan Liupanshan Airport|Guyuan|36.0753|106.218|m
GZG|Garze (Ganzi) Gesar Airport|Garzê County|31.7575|99.5542|s
HAK|Haikou Meilan International Airport|Haikou|19.9443|110.4624|l|3900|海口
HBQ|Haibei Qilian Airport|Haibei Tibetan Autonomous Prefecture|38.012|100.644|s
HCJ|Hechi Jinchengjiang Airport|Hechi|24.7839|107.6997|m
HCZ|Chenzhou Beihu Airport|Chenzhou|25.7506|112.8458|m
HDG|Handan Airport|Handan|36.5258|114.425|m
HEK|Heihe Aihui Airport|Heihe|50.1716|127.3089|m
HET|Hohhot Baita International Airport|Hohhot|40.8514|111.824|l|3100
HFE|Hefei Xinqiao International Airport|Hefei|31.9884|116.9765|l|3300
HGH|Hangzhou Xiaoshan International Airport|Hangzhou|30.2375|120.4297|l|3600|杭州
HIA|Huai'an Lianshui Airport|Huai'an|33.7875|119.1278|m
HJJ|Zhijiang Airport|Huaihua|27.4414|109.6997|m
HLD|Hulunbuir Hailar Airport|Hailar|49.2099|119.8181|m
HLH|Ulanhot Airport|Ulanhot|46.1935|122.0015|s
HMI|Hami Airport|Hami|42.8414|93.6692|m
HNY|Hengyang Nanyue Airport|Nanyue|26.7239|112.6183|s
HPG|Shennongjia Hongping Airport|Shennongjia|31.6333|110.3378|m
HQQ|Anyang Hongqiqu Airport|Anyang|35.8681|114.475|s
HRB|Harbin Taiping International Airport|Harbin|45.606|126.236|l|5400|哈尔滨
HSC|Shaoguan Danxia Airport|Shaoguan|24.9786|113.4211|m
HSN|Zhoushan Airport|Zhoushan|29.9353|122.3569|m
HTN|Hotan Airport|Gujangbagh|37.0404|79.8724|m
HTT|Huatugou Airport|Huatugou|38.2016|90.8378|m
HUO|Holingol Huolinhe Airport|Holingol County|45.4872|119.4072|m
HUZ|Huizhou Airport|Huizhou|23.0504|114.5969|m
HXD|Delingha Airport|Delingha|37.125|97.2686|s
HYN|Luqiao Airport|Huangyan|28.5622|121.429|m
HZA|Heze Mudan Airport|Heze|35.2133|115.7367|m
HZG|Hanzhong Airport|Hanzhong|33.0634|107.0084|s
HZH|Liping Airport|Liping Xian|26.3202|109.1538|m
INC|Yinchuan Hedong International Airport|Yinchuan|38.3212|106.3922|l|3400
IQN|Qingyang Airport|Qingyang Shi|35.8001|107.6044|m
JBK|Qitai Jiangbulake Airport|Qitai|44.183|89.5945|s
JDZ|Jingdezhen Airport|Jingdezhen|29.3355|117.1788|m
JGD|Daxing'anling Elunchun Airport|Jiagedaqi|50.3706|124.1167|m
JGN|Jiayuguan Jiuquan Airport|Jiayuguan|39.8569|98.3414|s
JGS|Ji'An/Jing Gang Shan Airport|Jinggangshan|26.8569|114.737|m
JHG|Xishuangbanna Gasa Airport|Yunjinghong|21.9734|100.7665|m
JIC|Jinchang Jinchuan Airport|Jinchang|38.5419|102.3486|s
JIQ|Qianjiang Wulingshan Airport|Qianjiang|29.5176|108.8292|m
JIU|Jiujiang Airport|Jiujiang|29.4769|115.8011|s
JJN|Quanzhou Jinjiang International Airport|Quanzhou|24.7972|118.5892|l
JMJ|Lancang Jingmai Airport|Lancang Lahu Autonomous County|22.4158|99.7864|m
JMU|Jiamusi Dongjiao Airport|Jiamusi|46.8454|130.4554|m
JNG|Jining Da'an Airport|Jining|35.647|116.7443|m
JNZ|Liaoning Province Airport|Jinzhou|40.936|121.2771|m
JSJ|Jiansanjiang Shidi Airport|Jiansanjiang|47.11|132.6603|m
JUH|Chizhou Jiuhuashan Airport|Chizhou|30.7403|117.6867|s
JUZ|Quzhou Airport|Quzhou|28.9658|118.899|m
JXA|Jixi Xingkaihu Airport|Jixi|45.293|131.193|m
JZH|Jiuzhai Huanglong Airport|Jiuzhaigou|32.8567|103.6831|m
KGT|Kangding Airport|Kangding|30.1425|101.7387|m
KHG|Kashi Laining International Airport|Kashgar|39.5429|76.0199|m
KHN|Nanchang Changbei International Airport|Nanchang|28.865|115.9|l
KJH|Kaili Huangping Airport|Kaili|26.9719|107.9875|m
KMG|Kunming Changshui International Airport|Kunming|25.1095|102.939|l|3900|昆明
KOW|Ganzhou Huangjin Airport|Ganzhou|25.8258|114.912|s
KRL|Korla Licheng Airport|Korla|41.6978|86.1289|m
KRY|Karamay Guhai Airport|Karamay|45.4665|84.9527|s
KWE|Guiyang Longdongbao International Airport|Guiyang|26.5404|106.8045|l|3500
KWL|Guilin Liangjiang International Airport|Guilin|25.2181|110.039|l
LCX|Longyan Guanzhishan Airport|Longyan|25.6756|116.7456|m
LDS|Yichun Lindu Airport|Yichun|47.7519|129.0189|m
LFQ|Linfen Yaodu Airport|Qiaoli|36.1326|111.6412|m
LGZ|Shannan Longzi (Lhünzê) Airport|Shannan|28.4225|92.3444|s
LHW|Lanzhou Zhongchuan Airport|Lanzhou|36.5176|103.6351|l|4100
LJG|Lijiang Airport|Lijiang|26.6717|100.2447|m
LLB|Libo County Libo City Airport|Libo County|25.4525|107.9619|s
LLF|Yongzhou Lingling Airport|Yongzhou|26.3456|111.6122|m
LLV|Luliang Dawu Airport|Lüliang|37.6833|111.1428|m
LNJ|Lincang Airport|Lincang|23.7441|100.0262|m
LNL|Longnan Chengxian Airport|Longnan|33.788|105.797|m
LPF|Liupanshui Yuezhao Airport|Liupanshui|26.6059|104.9714|m
LUM|Dehong Mangshi Airport|Mangshi|24.4053|98.5319|m
LXA|Lhasa Gonggar Airport|Lhasa|29.2981|90.9123|m
LYA|Luoyang Beijiao Airport|Luoyang|34.7364|112.3854|m
LYG|Lianyungang Huaguoshan International Airport|Lianyungang|34.4131|119.1772|m
LYI|Linyi Qiyang Airport|Linyi|35.0475|118.4071|m
LZG|Langzhong Gucheng Airport|Langzhong|31.5037|106.0353|m
LZH|Liuzhou Airport|Liuzhou|24.2062|109.3984|m
LZO|Luzhou Yunlong Airport|Yunlong|29.03|105.47|m
LZY|Nyingchi Mainling Airport|Nyingchi Prefecture|29.3091|94.3359|m
MDG|Mudanjiang Hailang International Airport|Mudanjiang|44.5241|129.569|m
MIG|Mianyang Nanjiao Airport|Mianyang|31.4276|104.7471|m
MXZ|Mei Xian Airport|Meizhou|24.2668|116.1045|s
NAO|Nanchong Airport|Nanchong|30.754|106.062|s
NBS|Changbaishan Airport|Baishan|42.0669|127.6022|m
NDG|Qiqihar Sanjiazi Airport|Qiqihar|47.2396|123.9185|m
NGB|Ningbo Lishe International Airport|Ningbo|29.8267|121.462|l|3200
NGQ|Ngari Kunsha Airport|Gar|32.1038|80.0543|m
NKG|Nanjing Lukou International Airport|Nanjing|31.732|118.8631|l|4100|Nanking, 南京
NLH|Ninglang Luguhu Airport|Ninglang Yi Autonomous County|27.5426|100.7593|m
NNG|Nanning Wuxu International Airport|Nanning|22.6079|108.1725|l
NNY|Nanyang Jiangying Airport|Nanyang|32.9837|112.6131|s
NTG|Nantong Xingdong Airport|Nantong|32.0729|120.9756|m
NZH|Manzhouli Xijiao Airport|Manzhouli|49.5706|117.3316|m
NZL|Zhalantun Chengjisihan Airport|Zhalantun|47.8659|122.7687|m
OHE|Mohe Airport|Mohe|52.9211|122.4206|m
PEK|Beijing Capital International Airport|Beijing|40.0805|116.5936|l|4700|BJS, Peking, 北京
PKX|Beijing Daxing International Airport|Beijing|39.5038|116.4292|l|5400|BJS, Peking, 北京
PVG|Shanghai Pudong International Airport|Shanghai|31.1444|121.8072|l|4300|SHA, 上海
PZI|Pan Zhi Hua Bao An Ying|Panzhihua|26.5387|101.7939|m
QSZ|Shache Yeerqiang Airport|Shache|38.245|77.06|m
RHT|Alxa Right Banner Badanjilin Airport|Alxa Right Banner|39.225|101.546|s
RIZ|Rizhao Shanzihe Airport|Rizhao|35.4008|119.3173|m
RKZ|Shigatse Peace Airport|Rikaze|29.3519|89.31|m
RLK|Bayannur Tianjitai Airport|Bayannur Shi|40.9264|107.7389|m
RQA|Ruoqiang Loulan Airport|Ruoqiang|38.9747|88.0083|m
SHA|Shanghai Hongqiao International Airport|Shanghai|31.1978|121.336|l|3300|上海
SHE|Shenyang Taoxian International Airport|Shenyang|41.6399|123.4835|l|3100|沈阳
SHS|Jingzhou Shashi Airport|Shashi|30.2928|112.4485|m
SJW|Shijiazhuang Zhengding International Airport|Shijiazhuang|38.2807|114.6975|l|3300
SQD|Shangrao Sanqingshan Airport|Shangrao|28.3803|117.9614|m
SQJ|Sanming Shaxian Airport|Shaxian|26.4258|117.8389|m
SWA|Jieyang Chaoshan Airport|Shantou|23.552|116.5035|l
SYM|Pu'er Simao Airport|Pu'er|22.7966|100.9622|s
SYX|Sanya Phoenix International Airport|Sanya|18.3029|109.412|l|3300|三亚
SZX|Shenzhen Bao'an International Airport|Shenzhen|22.6423|113.7972|l|4400|深圳
TAO|Qingdao Jiaodong International Airport|Qingdao|36.3607|120.0885|l|3900|Tsingtao, 青岛
TCZ|Tengchong Tuofeng Airport|Tengchong Xian|24.9394|98.482|m
TEN|Tongren Airport|Tongren|27.8837|109.299|m
TFU|Chengdu Tianfu Airport|Chengdu|30.2963|104.457|l|5400|成都
TGO|Tongliao Airport|Tongliao|43.557|122.2046|m
THQ|Tianshui Maijishan Airport|Tianshui|34.5562|105.865|m
TNA|Jinan Yaoqiang International Airport|Jinan|36.8572|117.216|l|3400|济南
TNH|Tonghua Sanyuanpu Airport|Tonghua|42.2539|125.7039|m
TSN|Tianjin Binhai International Airport|Tianjin|39.1264|117.3584|l|3700|天津
TVS|Tangshan Sannuhe Airport|Tangshan|39.7188|117.9979|s
TXN|Huangshan Tunxi International Airport|Huangshan|29.7314|118.2542|m
TYN|Taiyuan Wusu International Airport|Taiyuan|37.7469|112.6285|l|3200
UCB|Ulanqab (Wulanchabu) Jining Airport|Ulanqab|41.1274|113.11|m
URC|Urumqi Diwopu International Airport|Ürümqi|43.9171|87.4727|l|3800|乌鲁木齐
UYN|Yulin Yuyang Airport|Yulinshi|38.2692|109.731|l|4000
WDS|Shiyan Wudangshan Airport|Shiyan|32.5899|110.9064|m
WEF|Weifang Airport|Weifang|36.6411|119.1135|m
WEH|Weihai Airport|Weihai|37.1881|122.2361|m
WGN|Shaoyang Wugang Airport|Wugang|26.802|110.642|m
WHA|Wuhu Xuanzhou Airport|Wuhu|31.1044|118.6672|m
WMT|Zunyi Maotai Airport|Zunyi|27.9681|106.4389|m
WNH|Wenshan Puzhehei Airport|Wenshan City|23.5667|104.3309|s
WNZ|Wenzhou Longwan International Airport|Wenzhou|27.9085|120.8522|l|3200
WSK|Chongqing Wushan Airport|Wushan|31.064|109.706|s
WUA|Wuhai Airport|Wuhai|39.7914|106.8019|s
WUH|Wuhan Tianhe International Airport|Wuhan|30.7762|114.2166|l|3700|武汉
WUS|Wuyishan Airport|Wuyishan|27.7013|118.0006|m
WUT|Xinzhou Wutaishan Airport|Xinzhou|38.5992|112.9678|s
WUX|Sunan Shuofang International Airport|Wuxi|31.4974|120.4306|l|3200
WUZ|Wuzhou Xijiang Airport|Wuzhou|23.4014|111.0986|m
WXN|Wanzhou Airport|Wanzhou District|30.7997|108.427|s
XAI|Xinyang Minggang Airport|Xinyang|32.5414|114.0778|m
XFN|Xiangyang Airport|Xiangyang|32.1501|112.2907|m
XIC|Xichang Qingshan Airport|Xichang|27.9819|102.1876|m
XIL|Xilinhot Airport|Xilin Hot|43.9188|115.9592|m
XIY|Xianyang International Airport|Xi’an|34.4428|108.7589|l|4100|西安
XMN|Xiamen Gaoqi International Airport|Xiamen|24.544|118.128|l|3200|Amoy, 厦门
XNN|Xining Caojiabao Airport|Xining|36.5303|102.0395|l|3400
XUZ|Xuzhou Guanyin Airport|Xuzhou|34.055|117.5548|m
YBP|Yibin Wuliangye Airport|Yibin|28.858|104.525|m
YCU|Yuncheng Guangong Airport|Yuncheng|35.115|111.0371|m
YIC|Yichun Mingyueshan Airport|Yichun|27.8033|114.3081|m
YIE|Arxan Yiershi Airport|Wenquan|47.3106|119.9119|m
YIH|Yichang Sanxia Airport|Yichang|30.5499|111.4789|m
YIN|Yining Airport|Yining|43.952|81.3314|s
YIW|Yiwu Airport|Yiwu|29.3446|120.0288|m
YKH|Yingkou Airport|Yingkou|40.54|122.3554|m
YLX|Yulin Fumian Airport|Yulin|22.4381|110.1208|m
YNJ|Yanji Chaoyangchuan Airport|Yanji|42.8828|129.4515|m
YNT|Yantai Penglai International Airport|Yantai|37.6597|120.9781|l|4000
YNZ|Yancheng Nanyang International Airport|Yancheng|33.4312|120.2044|m
YSQ|Songyuan Chaganhu Airport|Songyuan|44.9381|124.5502|m
YTW|Yutian Wanfang Airport||36.8108|81.7808|s
YTY|Yangzhou Taizhou Airport|Yangzhou|32.5631|119.7189|m
YUS|Yushu Batang Airport|Yushu|32.8395|97.0378|m
YYA|Yueyang Sanhe Airport|Yueyang|29.314|113.278|m
YZY|Zhangye Ganzhou Airport|Zhangye|38.8075|100.6608|s
ZAT|Zhaotong Airport|Zhaotong|27.3256|103.755|s
ZHA|Zhanjiang Wuchuan Airport|Zhanjiang|21.2147|110.3627|m
ZHY|Zhongwei Airport|Zhongwei|37.5689|105.1525|m
ZQZ|Zhangjiakou Ningyuan Airport|Zhangjiakou|40.7392|114.9315|m
ZUH|Zhuhai Jinwan Airport|Zhuhai|22.0083|113.3783|l|3600
ZYI|Zunyi Xinzhou Airport|Zunyi|27.5897|106.9998|m`,
  'CN Asia/Urumqi': `
AAT|Altay Airport|Jinshanlu|47.7504|88.0844|m
HJB|Hejing Bayinbuluke Airport|Hejing|42.9766|83.9729|s
HQL|Tashkurgan Khunjerab Airport|Tashqorghan|37.6627|75.2923|s
IQM|Qiemo Yudu Airport|Qiemo|38.2336|85.4656|m
KCA|Kuqa Qiuci Airport|Xincheng|41.7181|82.9869|m
KJI|Burqin Kanas Airport|Burqin|48.2217|86.9961|m
NLT|Xinyuan Nalati Airport|Xinyuan|43.4322|83.3822|m
SHF|Shihezi Huayuan Airport|Shihezi|44.2442|85.8947|s
TCG|Tacheng Airport|Tacheng|46.6706|83.3397|s
TLQ|Turpan Jiaohe Airport|Turpan|43.0306|89.1006|m
TWC|Tumxuk (Tumushuke) Tangwangcheng Airport|Tumxuk|39.8881|79.2319|s
ZFL|Zhaosu Tianma Airport|Zhaosu|43.0898|81.2291|s`,
  'CO America/Bogota': `
ADZ|Gustavo Rojas Pinilla International Airport|San Andrés|12.5836|-81.7112|m
APO|Apartado Airport|Apartadó|7.8177|-76.7177|m
AUC|Arauca Airport|Arauca|7.0717|-70.7425|m
AXM|El Eden Airport|Armenia|4.4529|-75.768|m
BAQ|Ernesto Cortissoz International Airport|Barranquilla|10.8864|-74.7762|m
BGA|Palonegro International Airport|Bucaramanga|7.128|-73.1814|m
BOG|El Dorado International Airport|Bogotá|4.7016|-74.147|l|4200
BSC|Bahia Solano Airport|Bahía Solano|6.2029|-77.3947|m
BUN|Buenaventura Airport|Buenaventura|3.825|-76.9958|m
CLO|Alfonso Bonilla Aragon International Airport|Cali|3.5431|-76.3814|m
CTG|Rafael Nunez International Airport|Cartagena|10.4457|-75.5166|m
CUC|Camilo Daza International Airport|Cúcuta|7.9291|-72.517|m
CZU|Corozal Airport|Corozal|9.3375|-75.2828|m
EJA|Yariguies Airport|Barrancabermeja|7.0243|-73.8068|m
EOH|Olaya Herrera International Airport|Medellín|6.2187|-75.5864|m
EYP|El Yopal Airport|Yopal|5.3207|-72.3863|m
FLA|Florencia Airport|Florencia|1.5889|-75.5589|m
GPI|Guapi Airport|Guapí|2.5701|-77.8986|m
IBE|Ibague Airport|Ibagué|4.4239|-75.1386|m
IPI|San Luis Airport|Ipiales|0.8615|-77.6675|m
LET|Gen. A.V. Cobo Airport|Leticia|-4.1964|-69.9394|m
LMC|Lamacarena Airport|La Macarena|2.1791|-73.7876|s
LQM|Puerto Leguizamo Airport|Puerto Leguízamo|-0.1823|-74.7708|s
MDE|Jose Maria Cordova International Airport|Medellín|6.1648|-75.4231|l|3300
MTR|Los Garzones International Airport|Montería|8.825|-75.8239|m
MVP|Mitu Airport|Mitú|1.2537|-70.2339|m
MZL|La Nubia Airport|Manizales|5.029|-75.4688|m
NQU|Nuqui Airport|Nuquí|5.6951|-77.2793|s
NVA|Benito Salas Airport|Neiva|2.9469|-75.2935|m
PCR|Puerto Carreno Airport|Puerto Carreño|6.1847|-67.4931|m
PDA|Puerto Inirida Airport|Inírida|3.8535|-67.9062|m
PEI|Matecana International Airport|Pereira|4.8159|-75.7365|m
PPN|Guillermo Leon Valencia Airport|Popayán|2.453|-76.6096|m
PSO|Antonio Nariño Airport|Pasto|1.3962|-77.2914|m
PUU|Puerto Asis Airport|Puerto Asís|0.5052|-76.5008|m
PVA|Providencia Airport|Isla de Providencia|13.3569|-81.3584|m
RCH|Riohacha Airport|Riohacha|11.5292|-72.9244|m
RVE|Saravena Airport|Saravena|6.9473|-71.8563|s
SJE|San Jose del Guaviare Airport|San José del Guaviare|2.5797|-72.6393|m
SMR|Simon Bolivar International Airport|Santa Marta|11.1171|-74.2327|m
SVI|San Vicente del Caguan Airport||2.15|-74.7667|m
TCO|La Florida Airport|Tumaco|1.8144|-78.7493|m
TLU|Tolu Airport|Santiago de Tolú|9.5167|-75.5833|s
TME|Gabriel Vargas Santos Airport|Tame|6.4546|-71.7521|m
UIB|El Carano Airport|Quibdó|5.6906|-76.6419|m
VUP|Valledupar Airport|Valledupar|10.4367|-73.2528|m
VVC|La Vanguardia Airport|Villavicencio|4.1679|-73.6137|m`,
  'CR America/Costa_Rica': `
BCL|Barra del Colorado Airport|Colorado|10.7719|-83.5866|m
GLF|Golfito Airport|Golfito|8.6514|-83.1808|m
LIO|Limon International Airport|Limón|9.9627|-83.0255|m
LIR|Liberia Guanacaste Airport|Liberia|10.5933|-85.5444|l
NOB|Nosara Beach Airport|Nosara|9.9764|-85.6531|m
PJM|Puerto Jimenez Airport|Puerto Jiménez|8.5333|-83.3|m
PMZ|Palmur'Sur Airport|Palmar Sur|8.9508|-83.466|m
SJO|Juan Santamaria International Airport|San José|9.9939|-84.2089|l|3100
SYQ|Tobias Bolanos International|San José|9.9571|-84.1398|m
TNO|Tamarindo Airport|Tamarindo|10.314|-85.8155|s
TTQ|Barra de Tortuguero Airport|Tortuguero|10.4177|-83.6|m
XQP|Quepos Airport|Quepos|9.4391|-84.1333|m`,
  'CU America/Havana': `
BCA|Baracoa Airport|Baracoa|20.3653|-74.5062|m
BYM|C.M. de Cespedes Airport|Bayamo|20.3965|-76.6215|m
CCC|Jardines del Rey Airport|Cayo Coco Island|22.4611|-78.3286|m
CFG|Jaime Gonzalez Airport|Cienfuegos|22.15|-80.4142|m
CMW|Ign Agramonte International Airport|Camagüey|21.4186|-77.8497|m
CYO|Cayo Largo Del Sur Airport|Cayo Largo|21.6165|-81.546|m
GAO|Mariana Grajales Airport|Guantánamo|20.0847|-75.1586|m
GER|Rafael Cabrera Airport|Nueva Gerona|21.8375|-82.78|m
HAV|Jose Marti International Airport|Havana|22.9891|-82.409|l|3600|La Habana
HOG|Frank Pais Airport|Holguín|20.7853|-76.315|m
MZO|Sierra Maestra Airport|Manzanillo|20.2882|-77.0893|m
SCU|Antonio Maceo Airport|Santiago de Cuba|19.9692|-75.8358|m
SNU|Abel Santamaria Airport|Santa Clara|22.4919|-79.9419|m
TND|Trinidad Airport|Trinidad|21.7885|-79.9972|m
VRA|Juan Gualberto Gomez Airport|Varadero|23.0344|-81.4353|l|3300
VTU|Hermanos Ameijeiras Airport|Las Tunas|20.9856|-76.9398|m`,
  'CV Atlantic/Cape_Verde': `
BVC|Aristides Pereira International Airport|Rabil|16.1373|-22.8886|m
MMO|Vila Do Maio Airport|Vila do Maio|15.1559|-23.2137|m
RAI|Nelson Mandela International Airport|Praia|14.9453|-23.4866|m
SFL|Sao Filipe Airport|São Filipe|14.885|-24.48|s
SID|Amilcar Cabral International Airport|Sal Island|16.7363|-22.9489|l|3200
SNE|Preguica Airport|Ilha de São Nicolau|16.5869|-24.2886|m
VXE|Cesaria Evora International Airport|São Vicente|16.8373|-25.0544|m`,
  'CW America/Curacao': `
CUR|Curacao International Airport|Curaçao|12.1889|-68.9598|l|3300`,
  'CX Indian/Christmas': `
XCH|Christmas Island Airport|Christmas Island|-10.4503|105.691|m`,
  'CY Asia/Famagusta': `
ECN|Ercan Airport|Ercan|35.1581|33.5031|m
GEC|Gecitkale Airport||35.2359|33.7201|m`,
  'CY Asia/Nicosia': `
AKT|Akrotiri Royal Air Force||34.5833|32.9833|m
LCA|Larnaca International Airport|Larnaca|34.8737|33.6239|l||Larnaka, Λάρνακα
PFO|Paphos International Airport|Paphos|34.718|32.4858|l||Pafos, Πάφος`,
  'CZ Europe/Prague': `
BRQ|Turany Airport|Brno|49.15|16.7|m
KLV|Karlovy Vary Airport|Karlovy Vary|50.2|12.9167|m
OSR|Mosnov Airport|Ostrava|49.6955|18.1213|m
PED|Pardubice Airport|Pardubice|50.0133|15.7386|m
PRG|Vaclav Havel Airport Prague|Prague|50.1004|14.2561|l|3700|Praha`,
  'DE Europe/Berlin': `
BER|Berlin Brandenburg Airport|Berlin|52.3619|13.4993|l|4300|TXL, SXF, Schönefeld
BRE|Bremen Airport|Bremen|53.0469|8.7897|l
BWE|Braunschweig-Wolfsburg Airport|Wolfsburg|52.3181|10.5571|m
CGN|Cologne Bonn Airport|Köln|50.8678|7.1474|l|3500|Koeln
DRS|Dresden International Airport|Dresden|51.1343|13.768|l
DTM|Dortmund Airport|Dortmund|51.5148|7.6131|m
DUS|Dusseldorf International Airport|Düsseldorf|51.2878|6.7691|l||Duesseldorf
ERF|Erfurt–Weimar Airport|Erfurt|50.9749|10.9612|m
FDH|Bodensee Airport Friedrichshafen|Friedrichshafen|47.6728|9.5235|m
FKB|Baden-Airpark|Karlsruhe|48.781|8.0898|m
FMM|Memmingen Allgau Airport|Memmingen|47.9886|10.2394|m
FMO|Munster Osnabruck International Airport|Münster|52.1301|7.6949|m
FRA|Frankfurt Airport|Frankfurt am Main|50.0282|8.5448|l|5100
GWT|Westerland - Sylt Airport|Westerland|54.9153|8.3431|m
HAJ|Hannover Airport|Hannover|52.4612|9.6797|l|3800|Hanover
HAM|Hamburg Airport|Hamburg|53.6358|9.9747|l|3600
HDF|Heringsdorf Airport|Usedom Island|53.8783|14.1382|m
HHN|Frankfurt - Hahn Airport|Frankfurt am Main|49.9458|7.2611|l|3400
KSF|Kassel-Calden Airport|Kassel|51.4208|9.3922|m
LBC|Luebeck-Blankensee Airport|Lübeck|53.8048|10.7168|m
LEJ|Leipzig/Halle Airport|Leipzig|51.4226|12.236|l|4000
MHG|Mannheim City Airport|Mannheim|49.4766|8.5211|m
MUC|Munich International Airport|Munich|48.3538|11.7861|l|4500|München, Muenchen
NRN|Weeze Airport|Düsseldorf|51.5993|6.1502|m
NUE|Nuremberg Airport|Nuremberg|49.4987|11.0776|l||Nürnberg, Nuernberg
PAD|Paderborn Lippstadt Airport|Paderborn|51.6103|8.6198|m
RLG|Rostock–Laage Airport|Rostock|53.92|12.2667|m
RMS|Ramstein Air Base|Ramstein|49.4345|7.6007|m
SCN|Saarbruecken Airport|Saarbrücken|49.2201|7.1127|m
STR|Stuttgart Airport|Stuttgart|48.6898|9.222|l|3200
XFW|Hamburg Finkenwerder Airport|Hamburg|53.5383|9.8232|m`,
  'DJ Africa/Djibouti': `
JIB|Djibouti-Ambouli International Airport|Djibouti|11.5473|43.1595|l|3100`,
  'DK Europe/Copenhagen': `
AAL|Aalborg Airport|Aalborg|57.0943|9.8553|l
AAR|Aarhus Airport|Tirstrup|56.3082|10.6264|m
BLL|Billund Airport|Billund|55.7405|9.1571|l|3100
BYR|Laeso Airport|Læsø Island|57.2776|11.0051|s
CPH|Copenhagen Airport|Copenhagen|55.6088|12.6356|l|4300|København, Kastrup
EBJ|Esbjerg Airport|Esbjerg|55.5214|8.5491|m
KRP|Midtjyllands Airport|Karup|56.3|9.1167|m
ODE|Hans Christian Andersen Airport|Odense|55.4736|10.3288|m
RKE|Roskilde Airport|Copenhagen|55.5897|12.1282|m
RNN|Bornholm Airport|Rønne|55.0636|14.7583|m
SGD|Sonderborg Airport|Sønderborg|54.9644|9.7917|m`,
  'DM America/Dominica': `
DCF|Canefield Airport|Dominica|15.339|-61.3918|m
DOM|Douglas-Charles Airport|Dominica|15.5459|-61.3005|m`,
  'DO America/Santo_Domingo': `
AZS|Samana El Catey Airport|Samaná Province|19.2706|-69.7369|m
BRX|Barahona Airport|Santa Cruz de Barahona|18.2514|-71.1204|m
JBQ|La Isabela International Airport|Santo Domingo|18.5757|-69.9814|m
LRM|La Romana Airport|La Romana|18.4507|-68.9118|m
POP|Gregorio Luperón International Airport|Puerto Plata|19.7549|-70.5631|m
PUJ|Punta Cana International Airport|Punta Cana|18.5694|-68.3659|l|3400
SDQ|Las Americas International Airport|Santo Domingo|18.4297|-69.6689|l|3200
STI|Cibao International Airport|Santiago de los Caballeros|19.4029|-70.6019|m`,
  'DZ Africa/Algiers': `
AAE|Annaba Rabah Bitat Airport|Annaba|36.8317|7.8107|m
ALG|Houari Boumediene Airport|Algiers|36.7025|3.2111|l|5300|Alger, الجزائر
AZR|Adrar Airport|Adrar|27.8377|-0.1864|m
BJA|Soummam – Abane Ramdane Airport|Béjaïa|36.7118|5.0699|m
BLJ|Batna Airport|Batna|35.7521|6.3086|m
BMW|Bordj Badji Mokhtar Airport|Bordj Badji Mokhtar|21.3758|0.9263|s
BSK|Biskra Airport|Biskra|34.7933|5.7381|m
CBH|Boudghene Ben Ali Lotfi Airport|Béchar|31.6453|-2.2759|m|3100
CFK|Chlef International Airport|Chlef|36.2122|1.3317|m
CZL|Mohamed Boudiaf International Airport|Constantine|36.2762|6.6189|m
DJG|Tiska Djanet Airport|Djanet|24.2799|9.46|m
ELG|El Golea Airport|El Menia|30.5832|2.8687|m
ELU|Guemar Airport|Guemar|33.5115|6.7689|m
GHA|Noumerate Airport|Ghardaïa|32.387|3.809|m|3400
GJL|Jijel Ferhat Abbas Airport|Jijel|36.7936|5.8763|m
HME|Oued Irara Airport|Hassi Messaoud|31.6753|6.1454|m
IAM|In Amenas Airport|I-n-Amenas|28.0511|9.6381|m
INZ|In Salah Airport|In Salah|27.2508|2.5119|m
OGX|Ain Beida Airport|Ouargla|31.917|5.4152|m
ORN|Oran International Airport Ahmed Ben Bella|Oran|35.6216|-0.6235|m
QSF|Setif Airport|Sétif|36.1814|5.3311|m
TEE|Cheikh Larbi Tebessi Airport|Tébessa|35.4286|8.1241|m
TGR|Touggourt Airport|Touggourt|33.0669|6.0892|m
TIN|Tindouf Airport|Tindouf|27.7012|-8.1632|m
TLM|Zenata Airport|Tlemcen|35.0167|-1.45|m
TMR|Aguenar - Hadj Bey Akhamok Airport|Tamanghasset|22.8151|5.4414|m|3200
TMX|Timimoun Airport|Timimoun|29.2417|0.2841|m
VVZ|Illizi Airport|Illizi|26.7235|8.6227|m`,
  'EC America/Guayaquil': `
CUE|Mariscal Lamar International Airport|Cuenca|-2.8893|-78.9869|m
ESM|Colonel Carlos Concha Torres Airport|Esmeraldas|0.9778|-79.6267|m
ETR|Coronel Artilleria Victor Larrea Airport|Santa Rosa|-3.4419|-79.9967|m
GYE|Jose Joaquin de Olmedo Airport|Guayaquil|-2.1574|-79.8835|l
LOH|Camilo Ponce|Loja|-3.9959|-79.3719|s
LTX|Cotopaxi International Airport|Latacunga|-0.9068|-78.6158|m
MEC|Manta Airport|Manta|-0.953|-80.684|m
OCC|Coca Airport|Puerto Francisco de Orellana|-0.4622|-76.986|m
TUA|Tulcan Airport|Tulcán|0.8095|-77.7081|m
UIO|Mariscal Sucre International Airport|Quito|-0.1241|-78.3544|l|3600
XMS|Macas Airport|Macas|-2.2992|-78.1208|m`,
  'EC Pacific/Galapagos': `
GPS|Baltra Airport|Baltra Island|-0.4538|-90.266|s
SCY|San Cristobal Airport|San Cristóbal Island|-0.9102|-89.6175|s`,
  'EE Europe/Tallinn': `
EPU|Parnu Airport|Pärnu|58.4189|24.4728|m
KDL|Kardla Airport|Kärdla|58.9949|22.825|m
TAY|Tartu Airport|Ülenurme|58.3097|26.6909|m
TLL|Tallinn Airport|Tallinn|59.4133|24.8366|l|3300
URE|Kuressaare Airport|Kuressaare|58.2321|22.5094|m`,
  'EG Africa/Cairo': `
AAC|El Arish International Airport|Arīsh|31.0764|33.8323|m
ABS|Abu Simbel Airport|Abu Simbel|22.3676|31.6098|m
ASW|Aswan Airport|Aswān|23.968|32.8248|m
ATZ|Assiut Airport|Assiut|27.0527|31.0113|m
CAI|Cairo International Airport|Cairo|30.1202|31.4154|l|4900|القاهرة
DBB|Al Alamain International Airport|El Dabaa|30.9244|28.4614|m
HBE|Borg El Arab Airport|Alexandria|30.9175|29.6949|m
HMB|Sohag International Airport|Sohag|26.3389|31.7372|m
HRG|Hurghada International Airport|Hurghada|27.1775|33.7964|l|3600
LXR|Luxor International Airport|Luxor|25.6749|32.6997|m
MUH|Marsa Matruh International Airport|Marsá Maţrūḩ|31.3251|27.2217|m
RMF|Marsa Alam International Airport|Marsa Alam|25.5558|34.5928|m
SPX|Sphinx International Airport|Giza|30.1097|30.8944|m
SSH|Sharm El Sheikh International Airport|Sharm el-Sheikh|27.9773|34.395|l|3100
TCP|Taba International Airport|Taba|29.5889|34.7769|m|3100`,
  'ER Africa/Asmara': `
ASA|Assab Airport|Assab|13.07|42.6383|m
ASM|Asmara International Airport|Asmara|15.2911|38.9103|m`,
  'ES Atlantic/Canary': `
ACE|Lanzarote Airport|Lanzarote|28.9455|-13.6052|l
FUE|Fuerteventura Airport|Fuerteventura|28.4482|-13.8639|l|3300
GMZ|La Gomera Airport||28.0297|-17.2146|s
LPA|Gran Canaria Airport|Las Palmas de Gran Canaria|27.9315|-15.3856|l|3100
SPC|La Palma Airport|Santa Cruz de la Palma|28.6264|-17.7556|m
TFN|Tenerife North Airport|Santa Cruz de Tenerife|28.4827|-16.3418|l|3100|TCI
TFS|Tenerife South Airport|Santa Cruz de Tenerife|28.0445|-16.5724|l|3100|TCI
VDE|Hierro Airport|Valverde|27.814|-17.8849|m`,
  'ES Europe/Madrid': `
AGP|Malaga Airport|Málaga|36.6782|-4.4968|l|3300
ALC|Alicante-Elche Airport|Alicante|38.2822|-0.5582|l||Alacant
BCN|Josep Tarradellas Barcelona-El Prat Airport|Barcelona|41.2943|2.0886|l|3300
BIO|Bilbao Airport|Bilbao|43.2996|-2.9167|l|3300
BJZ|Badajoz Airport|Badajoz|38.8933|-6.8196|m
CDT|Castellon-Costa Azahar Airport|Castelló de la Plana|40.2139|0.0733|m
EAS|San Sebastian Airport|Donostia / San Sebastián|43.3564|-1.7935|m
GRO|Girona-Costa Brava Airport|Girona|41.898|2.7664|m
GRX|Granada Airport|Granada|37.1847|-3.777|m
IBZ|Ibiza Airport|Ibiza|38.8728|1.3731|l||Eivissa
ILD|Lleida-Alguaire Airport|Lleida|41.7269|0.5392|m
LCG|A Coruna Airport|A Coruña|43.3024|-8.3819|m
LEI|Almeria Airport|Almería|36.848|-2.3719|m
LEN|Leon Airport|León|42.5906|-5.6463|m
LEU|Andorra–La Seu d'Urgell Airport||42.3411|1.4106|s
MAD|Madrid-Barajas Airport|Madrid|40.4937|-3.5606|l|6000
MAH|Menorca Airport|Minorca|39.8617|4.2185|l||Mahón
MLN|Melilla Airport|Melilla|35.2771|-2.9575|m
OVD|Asturias Airport||43.5589|-6.0321|m
PMI|Palma de Mallorca Airport|Palma|39.5512|2.7361|l|3800|Majorca
PNA|Pamplona Airport|Pamplona|42.7675|-1.6393|m
REU|Reus Airport|Reus|41.148|1.1695|m
RGS|Burgos Airport|Burgos|42.3549|-3.6229|m
RMU|Murcia-Corvera Airport|San Javier|37.8026|-1.1254|m
SCQ|Santiago De Compostela Airport|Santiago de Compostela|42.8978|-8.4157|l|3200
SDR|Santander Airport|Santander|43.4231|-3.8245|m
SLM|Matacan Airport|Salamanca|40.9519|-5.5019|m
SVQ|Seville Airport|Sevilla|37.4179|-5.8931|l|3200
VGO|Vigo Airport|Vigo|42.2319|-8.6268|m
VIT|Vitoria Airport|Gasteiz / Vitoria|42.8828|-2.7245|m
VLC|Valencia Airport|Valencia|39.49|-0.4834|l|3200
VLL|Valladolid Airport|Valladolid|41.7058|-4.8446|m
XRY|Jerez Airport|Jerez de la Frontera|36.7506|-6.0645|m
ZAZ|Zaragoza Airport|Zaragoza|41.6678|-1.0454|m|4400`,
  'ET Africa/Addis_Ababa': `
ABK|Kabri Dar Airport|Kebri Dahar|6.7332|44.2497|m
ADD|Addis Ababa Bole International Airport|Addis Ababa|8.978|38.7996|l|3500|Addis Abeba
AMH|Arba Mintch Airport|Arba Minch|6.0394|37.5904|m
ASO|Asosa Airport|Āsosa|10.0185|34.5862|m
AWA|Awasa Airport|Awasa|7.1013|38.3965|m
AXU|Axum Airport|Aksum|14.1467|38.7728|m
BJR|Bahir Dar Airport|Bahir Dar|11.6033|37.3232|m
DIR|Aba Tenna D Yilma Airport|Dire Dawa|9.625|41.8541|m
DSE|Kombolcha Airport|Kombolcha|11.0825|39.7114|s
GDE|Gode Airport|Gode|5.9346|43.5782|m
GDQ|Gondar Airport|Gonder|12.5199|37.434|m
GMB|Gambela Airport|Gambēla|8.1287|34.5633|m
JIJ|Jigiga Airport|Jijiga|9.3325|42.9121|m
JIM|Jimma Airport|Jimma|7.6544|36.8211|m
MQX|Alula Aba Nega Airport|Mek'ele|13.4683|39.5264|m
SHC|Indaselassie Airport|Inda Silasē|14.076|38.2735|s
SZE|Semera Airport|Samara|11.7875|40.9917|s`,
  'FI Europe/Helsinki': `
ENF|Enontekio Airport|Enontekiö|68.3604|23.4212|m
HEL|Helsinki-Vantaa Airport|Helsinki|60.3154|24.9476|l|4000|Helsingfors
IVL|Ivalo Airport|Ivalo|68.6111|27.4156|m
JOE|Joensuu Airport|Joensuu|62.6568|29.6135|m
JYV|Jyvaskyla Airport|Jyväskylä|62.4036|25.6814|m
KAJ|Kajaani Airport|Kajaani|64.2778|27.6889|m
KAO|Kuusamo Airport|Kuusamo|65.9903|29.2339|m
KEM|Kemi/Tornio Airport|Kemi|65.7801|24.5768|m
KOK|Kokkola-Pietarsaari Airport|Kronoby|63.7188|23.1331|m
KTT|Kittila Airport|Kittilä|67.6959|24.859|m
KUO|Kuopio Airport|Kuopio|63.0089|27.7887|m
LPP|Lappeenranta Airport|Lappeenranta|61.0441|28.1552|m
OUL|Oulu Airport|Oulu|64.9301|25.3754|m
POR|Pori Airport|Pori|61.4687|21.7914|m
RVN|Rovaniemi Airport|Rovaniemi|66.559|25.8296|m
SJY|Seinajoki Airport|Seinäjoki|62.6926|22.8267|m
SVL|Savonlinna Airport|Savonlinna|61.9442|28.9325|m
TKU|Turku Airport|Turku|60.5123|22.2728|m
TMP|Tampere-Pirkkala Airport|Tampere|61.4204|23.6176|m
VAA|Vaasa Airport|Vaasa|63.0435|21.7601|m
VRK|Varkaus Airport|Varkaus|62.1711|27.8686|m`,
  'FJ Pacific/Fiji': `
ICI|Cicia Airport|Cicia Island|-17.7437|-179.3419|s
KDV|Kandavu Airport|Vunisea|-19.054|178.1561|s
KXF|Koro Island Airport|Koro|-17.3444|179.4191|s
LBS|Labasa Airport|Labasa|-16.4662|179.3377|m
LKB|Lakeba Airport|Lakeba Island|-18.1992|-178.817|m
NAN|Nadi International Airport|Nadi|-17.7642|177.4403|m
RTA|Rotuma Island Airport|Rotuma|-12.4825|177.0711|s
SUV|Nausori Airport|Suva|-18.0459|178.5598|m
SVU|Savusavu Airport|Savusavu|-16.7988|179.3391|s
TVU|Matei Airport|Taveuni|-16.6907|-179.8772|s
VBV|Vanua Balavu Airport|Vanuabalavu Island|-17.269|-178.976|s`,
  'FK Atlantic/Stanley': `
MPN|Mount Pleasant Airport|Mount Pleasant|-51.8167|-58.45|m
PSY|Port Stanley Airport|Stanley|-51.6855|-57.7745|m`,
  'FM Pacific/Chuuk': `
TKK|Chuuk International Airport|Weno|7.4574|151.842|m
YAP|Yap International Airport|Yap Island|9.4977|138.0867|m`,
  'FM Pacific/Kosrae': `
KSA|Kosrae Airport|Kosrae Island|5.3525|162.9566|m`,
  'FM Pacific/Pohnpei': `
PNI|Pohnpei Airport|Pohnpei Island|6.9809|158.2033|m`,
  'FO Atlantic/Faroe': `
FAE|Vagar Airport|Faroe Islands|62.0667|-7.2667|m`,
  'FR Europe/Paris': `
AGF|La Garenne Airport|Agen|44.1736|0.5986|m
AJA|Ajaccio Napoleon Bonaparte Airport|Ajaccio|41.9199|8.794|m
ANE|Angers-Marce Airport|Angers|47.5604|-0.3122|m
AUR|Aurillac Airport|Aurillac|44.8975|2.4181|m
AVN|Avignon-Caumont Airport|Avignon|43.9065|4.9021|m
BES|Brest Bretagne Airport|Brest|48.4434|-4.4202|m
BIA|Airport of Bastia Poretta|Bastia|42.5476|9.4801|m
BIQ|Biarritz - Anglet - Bayonne Airport|Biarritz|43.4724|-1.5312|m
BOD|Bordeaux Airport|Bordeaux|44.8289|-0.715|l|3100
BSL|EuroAirport Basel-Mulhouse-Freiburg|Basel|47.6018|7.5209|l|3500|MLH, EAP, Bâle
BVA|Paris Beauvais Airport|Paris|49.4522|2.1178|l||PAR
BVE|Brive–Souillac Airport|Brive-la-Gaillarde|45.0397|1.4856|m
BYF|Albert Bray Airport|Albert|49.9704|2.6994|s
BZR|Beziers Vias Airport|Béziers|43.3212|3.3535|m
CCF|Carcassonne Airport|Carcassonne|43.2155|2.3086|m
CDG|Paris-Charles De Gaulle Airport|Paris|49.0097|2.5616|l|5300|PAR, Roissy
CEQ|Mandelieu Airport|Cannes|43.5464|6.9542|m
CER|Cherbourg-Maupertus Airport|Maupertus-sur-Mer|49.6508|-1.4752|m
CFE|Clermont-Ferrand Auvergne Airport|Clermont-Ferrand|45.7891|3.1593|m
CFR|Carpiquet Airport|Caen|49.1834|-0.4593|m
CHR|Chateauroux Airport|Châteauroux|46.862|1.7281|m
CLY|Sainte Catherine Airport|Calvi|42.5278|8.7917|m
CMF|Chambery Airport|Chambéry|45.638|5.8844|m
DCM|Mazamet Airport|Castres|43.5558|2.2842|m
DIJ|Dijon Airport|Dijon|47.2708|5.0889|m
DLE|Dole-Jura Airport|Dole|47.0383|5.4287|m
DNR|Pleurtuit Airport|Saint-Malo|48.5878|-2.0836|m
DOL|Saint Gatien Airport|Deauville|49.3628|0.1642|m
EBU|Boutheon Airport|Saint-Étienne|45.5414|4.2969|m
EGC|Roumanieres Airport|Bergerac|44.8246|0.5188|m
ETZ|Metz-Nancy-Lorraine Airport|Nancy|48.9817|6.243|m
FNI|Garons Airport|Nîmes|43.75|4.4167|m
FSC|Sud Corse Airport|Figari|41.4986|9.0982|m
GNB|Grenoble-Isere Airport|Lyon|45.3598|5.332|m
IDY|Ile 'd' Yeu Airport|Île d'Yeu|46.7179|-2.3887|m
LBG|Le Bourget Airport|Paris|48.9644|2.4415|m||PAR
LDE|Tarbes Ossun Lourdes Airport||43.1786|-0.0063|m
LEH|Octeville Airport|Le Havre|49.5389|0.0886|m
LIG|Bellegarde Airport|Limoges|45.8622|1.1762|m
LIL|Lille Airport|Lille|50.5657|3.1026|l
LME|Arnage Airport|Le Mans|47.9479|0.2013|m
LPY|Loudes Airport|Le Puy-en-Velay|45.0833|3.7667|m
LRH|Laleu Airport|La Rochelle|46.1806|-1.1858|m
LRT|Lann Bihoue Airport|Lorient|47.7616|-3.4449|m
LYS|Lyon Saint-Exupery Airport|Lyon|45.7288|5.0901|l|3600
MPL|Montpellier Mediterranee Airport|Montpellier|43.5782|3.9678|l
MRS|Marseille Provence Airport|Marseille|43.4382|5.2129|l|3300
NCE|Nice Cote D'Azur Airport|Nice|43.6581|7.2155|l|3200
NCY|Annecy-Meythet Airport|Annecy|45.9306|6.1008|m
NTE|Nantes Atlantique Airport|Nantes|47.1532|-1.6107|l
ORY|Paris Orly Airport|Paris|48.7237|2.3595|l|4700|PAR
PGF|Llabanere Airport|Perpignan|42.741|2.8682|m
PIS|Poitiers-Biard Airport|Poitiers|46.5861|0.3064|m
PUF|Pau-Pyrenees Airport|Pau|43.3823|-0.4136|m
RDZ|Marcillac Airport|Rodez|44.4106|2.4839|m
RNS|Airport Rennes Bretagne|Rennes|48.0681|-1.7262|m
SNR|Montoir Airport|Saint-Nazaire|47.312|-2.1539|m
SXB|Strasbourg Airport|Strasbourg|48.5383|7.6282|l
TLN|Hyeres Airport|Toulon|43.0935|6.1593|m
TLS|Toulouse-Blagnac Airport|Toulouse|43.6299|1.3631|l|3700
TUF|Val de Loire Airport|Tours|47.4322|0.7266|m
UIP|Pluguffan Airport|Quimper|47.9744|-4.1708|m
URO|Boos Airport|Rouen|49.3886|1.1875|m
XCR|Chalons Vatry Airport|Châlons-en-Champagne|48.7796|4.191|m`,
  'GA Africa/Libreville': `
GAX|Gamba Airport|Gamba|-2.7667|9.9833|s
LBV|Libreville International Airport|Libreville|0.457|9.4099|m
MKU|Makokou Airport|Makokou|0.5792|12.8909|m
MVB|M'Vengue El Hadj Omar Bongo Ondimba Intl Airport|Franceville|-1.65|13.4333|m
OYE|Oyem Airport|Oyem|1.537|11.5784|m
POG|Port Gentil Airport|Port-Gentil|-0.72|8.7536|m`,
  'GB Europe/London': `
ABZ|Aberdeen International Airport|Aberdeen|57.2019|-2.1978|l
BEB|Benbecula Airport|Benbecula Island|57.4811|-7.3627|m
BFS|Belfast International Airport|Belfast|54.6549|-6.2135|l
BHD|George Best Belfast City Airport|Belfast|54.6181|-5.8726|l
BHX|Birmingham Airport|Birmingham|52.4543|-1.7485|l|3100
BLK|Blackpool Airport|Blackpool|53.7727|-3.0291|m
BOH|Bournemouth International Airport|Bournemouth|50.7783|-1.8325|m
BQH|London Biggin Hill Airport|London|51.3333|0.0333|m
BRR|Barra Eoligarry Airport|Barra|57.0252|-7.4493|m
BRS|Bristol Airport|Bristol|51.3826|-2.7191|l
BWF|Walney Island Airport|Walney Island|54.129|-3.2632|m
BZZ|RAF Brize Norton|Brize Norton|51.75|-1.5871|m
CAL|Campbeltown Airport|Campbeltown|55.4364|-5.6867|m
CBG|Cambridge City Airport|Cambridge|52.208|0.1777|m
CEG|Hawarden Airport|Chester|53.1786|-2.9707|m
CWL|Cardiff Airport|Cardiff|51.3988|-3.3391|m
DND|Dundee Airport|Dundee|56.4541|-3.0145|m
EDI|Edinburgh Airport|Edinburgh|55.95|-3.3726|l
EMA|East Midlands Airport|Nottingham|52.831|-1.3281|l
EOI|Eday Airport|Eday|59.1914|-2.7717|m
EXT|Exeter Airport|Exeter|50.7311|-3.411|m
FAB|Farnborough Airport|Farnborough|51.2788|-0.7706|m
GLA|Glasgow Airport|Glasgow|55.8717|-4.4337|l
HUY|Humberside Airport|Humberside|53.5744|-0.3508|m
ILY|Islay Airport|Islay|55.6819|-6.2542|m
INV|Inverness Airport|Inverness|57.5425|-4.0475|m
ISC|Isles of Scilly Airport|Isles of Scilly|49.9133|-6.2917|s
KOI|Kirkwall Airport|Kirkwall|58.9581|-2.9006|m
LBA|Leeds Bradford Airport|Leeds|53.8659|-1.6606|l
LCY|London City Airport|London|51.5052|0.0552|l||LON, Londres, Londra
LDY|City of Derry Airport|Derry|55.041|-7.1569|m
LEQ|Lands End Airport|St Just|50.1028|-5.6702|s
LGW|London Gatwick Airport|London|51.1483|-0.1892|l|3200|LON, Londres, Londra
LHR|London Heathrow Airport|London|51.472|-0.4613|l|3600|LON, Londres, Londra
LPL|Liverpool John Lennon Airport|Liverpool|53.3336|-2.8498|l
LSI|Sumburgh Airport|Shetland Islands|59.8779|-1.2871|m
LTN|London Luton Airport|London|51.8746|-0.3684|l||LON, Londres, Londra
MAN|Manchester Airport|Manchester|53.3472|-2.2839|l|4000
MME|Teesside International Airport|Durham|54.5122|-1.434|m
NCL|Newcastle International Airport|Newcastle upon Tyne|55.0379|-1.6898|l
NQY|Cornwall Airport Newquay|Newquay|50.4374|-4.9979|m
NWI|Norwich International Airport|Norwich|52.6695|1.2768|m
PIK|Glasgow Prestwick Airport|Glasgow|55.5084|-4.6113|m
SEN|London Southend Airport|London|51.5727|0.6982|m||LON, Londres, Londra
SOU|Southampton Airport|Southampton|50.9507|-1.3613|m
STN|London Stansted Airport|London|51.8851|0.235|l|3100|LON, Londres, Londra
SYY|Stornoway Airport|Stornoway|58.2136|-6.322|m
TRE|Tiree Airport|Tiree|56.5006|-6.8714|m
WIC|Wick Airport|Wick|58.4569|-3.0867|m`,
  'GD America/Grenada': `
GND|Maurice Bishop International Airport|Grenada|12.0042|-61.7861|m`,
  'GE Asia/Tbilisi': `
BUS|Batumi Airport|Batumi|41.6108|41.6006|m
KUT|Kutaisi International Airport|Kutaisi|42.1764|42.4825|m
SUI|Babusheri Airport|Sokhumi|42.8582|41.1281|m
TBS|Tbilisi International Airport|Tbilisi|41.668|44.9525|l||Tiflis, თბილისი`,
  'GF America/Cayenne': `
CAY|Felix Eboue Airport|Cayenne|4.8198|-52.3605|l|3100`,
  'GG Europe/Guernsey': `
ACI|Alderney Airport|Alderney|49.7067|-2.2153|m
GCI|Guernsey Airport|Guernsey|49.4328|-2.595|m`,
  'GH Africa/Accra': `
ACC|Kotoka International Airport|Accra|5.6052|-0.1668|l|3300
KMS|Kumasi Airport|Kumasi|6.7125|-1.5911|m
NYI|Sunyani Airport|Sunyani|7.3606|-2.3293|m
TKD|Takoradi Airport|Takoradi|4.8927|-1.7739|m
TML|Tamale Airport|Tamale|9.5572|-0.8632|m`,
  'GI Europe/Gibraltar': `
GIB|North Front Airport|Gibraltar|36.1538|-5.3493|m`,
  'GL America/Godthab': `
GOH|Nuuk Airport|Nuuk|64.1908|-51.6794|m
JAV|Ilulissat Airport|Ilulissat|69.2419|-51.0599|m
JEG|Aasiaat Airport|Aasiaat|68.7218|-52.7847|m
JFR|Paamiut Airport|Paamiut|62.0147|-49.6709|s
JHS|Sisimiut Airport|Sisimiut|66.9513|-53.7293|m
JQA|Qaarsut Airport|Qaarsut|70.7319|-52.7028|s
JSU|Maniitsoq Airport|Maniitsoq|65.4124|-52.9354|s
JUV|Upernavik Airport|Upernavik|72.7903|-56.1306|s
KUS|Kulusuk Airport|Kulusuk|65.5667|-37.1167|m
SFJ|Kangerlussuaq Airport|Kangerlussuaq|67.0122|-50.7197|m
UAK|Narsarsuaq Airport|Narsarsuaq|61.1626|-45.4179|m`,
  'GL America/Scoresbysund': `
CNP|Neerlerit Inaat Airport|Jameson Land|70.7431|-22.6583|s`,
  'GL America/Thule': `
NAQ|Qaanaaq Airport|Qaanaaq|77.4895|-69.383|s
THU|Pituffik Space Base|Pituffik|76.5333|-68.7|m`,
  'GM Africa/Banjul': `
BJL|Yundum International Airport|Banjul|13.338|-16.6522|l|3400`,
  'GN Africa/Conakry': `
CKY|Conakry International Airport|Conakry|9.5757|-13.6202|m`,
  'GP America/Guadeloupe': `
GBJ|Marie-Galante Airport|Marie-Galante Island|15.8692|-61.2722|m
PTP|Pointe-a-Pitre International Airport|Pointe-à-Pitre|16.2653|-61.5318|l|3300`,
  'GQ Africa/Malabo': `
BSG|Bata Airport|Bata|1.9067|9.8022|m
SSG|Malabo Airport|Malabo|3.7578|8.7161|m`,
  'GR Europe/Athens': `
AOK|Karpathos Airport|Karpathos|35.4207|27.1467|m
ATH|Athens International Airport|Athens|37.9367|23.9448|l|4400|Athína, Αθήνα
AXD|Demokritos Airport|Alexandroupoli|40.8568|25.9449|m
CFU|Ioannis Kapodistrias Airport|Corfu|39.6078|19.9146|m
CHQ|Chania International Airport|Chaniá|35.5316|24.1512|m
EFL|Kefallinia Airport|Kefalonia Island|38.1181|20.5056|m
GPA|Araxos Airport|Áraxos|38.1511|21.4256|m
HER|Heraklion Airport N. Kazantzakis|Irákleion|35.34|25.1758|l||Crete, Ηράκλειο
IOA|Ioannina Airport|Ioánnina|39.6967|20.8258|m
JIK|Ikaria Airport|Nisí Ikaría|37.6827|26.3471|s
JKH|Chios Airport|Chios|38.3458|26.1423|m
JKL|Kalymnos Island National Airport|Kalymnos Island|36.9633|26.9406|s
JMK|Mikonos Airport|Mykonos|37.4361|25.3444|m
JNX|Naxos Airport|Náxos|37.0811|25.3681|s
JSH|Sitia Airport|Sitia|35.2161|26.1013|m
JSI|Skiathos Airport|Skiathos Island|39.1806|23.5056|m
JSY|Syros Island Airport|Nisí Sýros|37.4236|24.95|s
JTR|Santorini International Airport|Firá|36.4043|25.476|m
JTY|Astypalaia Airport|Astypálaia|36.5799|26.3758|s
KGS|Kos Airport|Kos|36.801|27.0895|m
KIT|Kithira Airport|Cythera|36.2741|23.0167|s
KLX|Kalamata Airport|Kalamata|37.0694|22.0278|m
KSJ|Kasos Island Airport|Kasos Island|35.4213|26.9109|s
KSO|Aristoteles Airport|Kastoria|40.4508|21.2733|s
KVA|Kavala International Airport|Kavála|40.913|24.6197|m
KZI|Philippos Airport|Kozáni|40.2886|21.8419|m
KZS|Kastellorizo Airport|Megísti|36.1417|29.5764|s
LRS|Leros Airport|Léros Island|37.1849|26.8003|s
LXS|Limnos Airport|Lemnos|39.9239|25.2334|s
MJT|Mytilene International Airport|Mytilene|39.0658|26.592|m
MLO|Milos Airport|Milos Island|36.6961|24.475|s
PAS|Paros National Airport|Nisí Páros|37.0103|25.1281|s
PVK|Aktion Airport|Préveza|38.9264|20.7658|m
RHO|Rhodes Airport|Rhodes|36.4019|28.0907|m
SKG|Thessaloniki Airport Makedonia|Thessaloníki|40.5202|22.9733|l||Salonica, Θεσσαλονίκη
SKU|Skiros Airport|Nisí Skýros|38.9676|24.4872|s
SMI|Samos Airport|Samos|37.6914|26.9144|m
VOL|Nea Anchialos Airport|Volos|39.2203|22.7927|m
ZTH|Zakinthos Airport|Zakynthos|37.7535|20.8847|m`,
  'GT America/Guatemala': `
FRS|Santa Elena Airport|Santa Elena|16.9139|-89.8663|m
GUA|La Aurora International Airport|Guatemala City|14.5832|-90.5275|l||Ciudad de Guatemala
PBR|Puerto Barrios Airport|Puerto Barrios|15.7309|-88.5837|m`,
  'GU Pacific/Guam': `
GUM|A.B. Won Pat International Airport|Guam|13.4848|144.797|l|3100`,
  'GW Africa/Bissau': `
OXB|Osvaldo Vieira Airport|Bissau|11.8889|-15.6572|m`,
  'GY America/Guyana': `
GEO|Cheddi Jagan International Airport|Georgetown|6.5038|-58.2531|m
KAI|Kaieteur Airport|Kaieteur National Park|5.1696|-59.4905|m
LTM|Lethem Airport|Lethem|3.3717|-59.79|m
OGL|Ogle International Airport|Georgetown|6.8077|-58.1052|m`,
  'HK Asia/Hong_Kong': `
HKG|Hong Kong International Airport|Hong Kong|22.3143|113.9067|l|4300|Chek Lap Kok, 香港`,
  'HN America/Tegucigalpa': `
GJA|Guanaja Airport|Guanaja|16.445|-85.9058|m
LCE|Goloson International Airport|La Ceiba|15.7406|-86.8572|m
PEU|Puerto Lempira Airport|Puerto Lempira|15.2622|-83.7812|s
RTB|Roatan Airport|Coxen Hole|16.3182|-86.5272|m
SAP|Ramon Villeda Morales International Airport|San Pedro Sula|15.4562|-87.9278|m
TGU|Toncontin Airport|Tegucigalpa|14.0601|-87.2197|m
UII|Utila Airport|Utila|16.1131|-86.8803|s
XPL|Palmerola International Airport|Tegucigalpa|14.3824|-87.6212|m`,
  'HR Europe/Zagreb': `
BWK|Bol Airport|Otok Brač|43.2833|16.6833|m
DBV|Dubrovnik Airport|Dubrovnik|42.5607|18.2606|m
OSI|Osijek Airport|Osijek|45.4659|18.8072|m
PUY|Pula Airport|Pula|44.8917|13.9236|m
RJK|Rijeka Airport|Rijeka|45.2158|14.5683|m
SPU|Split Airport|Split|43.5365|16.2995|m
ZAD|Zadar Airport|Zadar|44.0979|15.3384|m|3100
ZAG|Zagreb International Airport|Zagreb|45.7419|16.0672|l|3200`,
  'HT America/Port-au-Prince': `
CAP|Cap Haitien Airport|Cap-Haïtien|19.7328|-72.195|m
CYA|Les Cayes Airport|Les Cayes|18.2697|-73.7883|m
JEE|Jeremie Airport|Jérémie|18.6622|-74.1697|m
PAP|Toussaint Louverture International Airport|Port-au-Prince|18.58|-72.2926|l|3100`,
  'HU Europe/Budapest': `
BUD|Budapest Airport|Budapest|47.4358|19.2574|l|4600
DEB|Debrecen Airport|Debrecen|47.4889|21.6153|m
PEV|Pécs-Pogány Airport|Pécs|45.9908|18.2408|m
QGY|Gyor-Per International Airport||47.6271|17.8083|s
SOB|Sarmellek/Balaton Airport|Sármellék|46.6864|17.1591|m`,
  'ID Asia/Jakarta': `
AEG|Aek Godang Airport|Aekgadang|1.4001|99.4304|m
BDO|Husein Sastranegara International Airport|Bandung|-6.9046|107.5818|m
BKS|Fatmawati Soekarno Airport|Bengkulu|-3.8606|102.3383|m
BTH|Hang Nadim Airport|Batam|1.121|104.119|m|3100
BTJ|Sultan Iskandar Muda International Airport|Banda Aceh|5.518|95.4183|m
BUU|Muara Bungo Airport|Muara Bungo|-1.5425|102.1828|s
BWX|Banyuwangi International Airport|Banyuwangi|-8.3102|114.3405|s
CGK|Soekarno-Hatta International Airport|Jakarta|-6.1232|106.6569|l|4100|JKT
CXP|Tunggul Wulung Airport|Cilacap|-7.6451|109.034|m
DJB|Sultan Thaha Syaifuddin Airport|Jambi City|-1.6316|103.6388|s
DTB|Silangit Airport|Siborong-Borong|2.2597|98.9953|s
DUM|Pinang Kampai Airport|Dumai|1.6117|101.4337|m
FLZ|Ferdinand Lumban Tobing Airport|Sibolga|1.5558|98.8889|m
GNS|Gunungsitoli Airport|Gunungsitoli|1.1664|97.7047|m
HLP|Halim Perdanakusuma Airport|Jakarta|-6.2681|106.8903|m||JKT
JBB|Noto Hadinegoro Airport|Jember|-8.2424|113.6953|s
JOG|Adisutjipto International Airport|Yogyakarta|-7.7856|110.4371|m
KJT|Kertajati International Airport|Kabupaten Majalengka|-6.6474|108.1656|m
KNO|Kuala Namu International Airport|Medan|3.6379|98.8705|l|3400
KTG|Ketapang Airport|Ketapang|-1.8166|109.9635|m
LSR|Alas Leuser Airport|Kutacane|3.392|97.864|m
LSW|Malikus Saleh Airport|Lhokseumawe|5.2267|96.9503|s
MEQ|Cut Nyak Dhien Airport|Meulaboh|4.0406|96.2535|m
MLG|Abdul Rachman Saleh Airport|Malang|-7.9266|112.7145|m
NTX|Natuna Ranai Airport|Ranai|3.9087|108.3875|m
PDG|Minangkabau International Airport|Padang|-0.7867|100.2806|m
PDO|Pendopo Airport|Pendopo|-3.286|103.8795|m
PGK|Depati Amir Airport|Pangkalpinang|-2.164|106.1371|m
PKN|Iskandar Airport|Pangkalanbuun|-2.7038|111.6699|s
PKU|Sultan Syarif Kasim II International Airport|Pekanbaru|0.4646|101.4469|m
PKY|Tjilik Riwut Airport|Palangkaraya|-2.224|113.9458|m
PLM|Sultan Mahmud Badaruddin II Airport|Palembang|-2.9001|104.6986|m
PNK|Supadio International Airport|Pontianak|-0.1474|109.4053|m
SMQ|H. Asan Airport|Sampit|-2.5028|112.979|s
SOC|Adi Sumarmo International Airport|Surakarta|-7.5145|110.75|m
SRG|Jenderal Ahmad Yani International Airport|Semarang|-6.9792|110.3785|m
SUB|Juanda International Airport|Surabaya|-7.3798|112.7865|l|3100
TJQ|H.A.S. Hanandjoeddin Airport|Tanjung Pandan|-2.744|107.7545|s
TKG|Radin Inten II Airport|Bandar Lampung|-5.2428|105.1758|m
TNJ|Raja Haji Fisabilillah Airport|Tanjung Pinang|0.9192|104.5361|s
TXE|Takengon Rembele Airport|Takengon|4.7212|96.849|m
YIA|Yogyakarta International Airport|Yogyakarta|-7.9075|110.0545|m`,
  'ID Asia/Jayapura': `
AMQ|Pattimura International Airport|Ambon|-3.705|128.0889|m
BIK|Frans Kaisiepo International Airport|Biak|-1.1919|136.1058|m
DEX|Nop Goliath Airport|Kabupaten Yahukimo|-4.8557|139.482|s
DJJ|Sentani Airport|Jayapura|-2.5792|140.5194|l
FKQ|Fak Fak Airport|Fakfak|-2.9202|132.267|m
KNG|Kaimana Airport|Kaimana|-3.6445|133.6955|m
LUV|Langgur Airport|Langgur|-5.6616|132.7315|m
MKQ|Mopah Airport|Merauke|-8.5198|140.4189|m
MKW|Rendani Airport|Manokwari|-0.8931|134.0528|m
NAM|Namlea Airport|Namlea|-3.2356|127.1|m
NBX|Nabire Airport|Nabire|-3.3682|135.496|m
OKL|Gunung Bintang Airport|Oksibil|-4.9081|140.6305|m
PGQ|Pekaulang Buli Airport|Maba|0.9175|128.3831|s
SOQ|Domine Eduard Osok Airport|Sorong|-0.8902|131.2906|m
SXK|Mathilda Batlayeri Airport|Saumlaki|-7.9889|131.306|s
TIM|Mozes Kilangin Airport|Tembagapura|-4.5257|136.8875|m
TMH|Tanahmerah Airport|Tanah Merah|-6.0967|140.3035|m
TTE|Sultan Babullah Airport|Ternate Island|0.8322|127.3791|m
UGU|Bilogai-Sugapa Airport||-3.7333|137.0333|m
WMX|Wamena Airport|Wamena|-4.0999|138.9536|m`,
  'ID Asia/Makassar': `
AAP|Aji Pangeran Tumenggung Pranoto International Airport|Samarinda|-0.3736|117.2556|m
ABU|A.A. Bere Tallo Airport|Atambua|-9.0752|124.907|s
ARD|Alor Island Airport|Alor Island|-8.1326|124.5981|s
BDJ|Syamsudin Noor International Airport|Banjarmasin|-3.4423|114.7625|m
BEJ|Kalimarau Airport|Tanjung Redeb|2.1553|117.4335|m
BMU|Sultan Muhammad Salahuddin Airport|Bima|-8.5425|118.6918|s
BPN|Sultan Aji Muhammad International Airport|Balikpapan|-1.2683|116.8945|l
BTW|Batulicin Airport|Batu Licin|-3.4119|116.0001|s
DPS|Ngurah Rai International Airport|Denpasar|-8.7482|115.1675|l||Bali
ENE|H. Hasan Aroeboesman Airport|Ende|-8.8482|121.6647|s
GTO|Tolotio Airport|Gorontalo|0.639|122.8509|s
KBU|Gusti Syamsir Alam Airport|Kotabaru Hilir|-3.2958|116.1657|s
KDI|Haluoleo Airport|Kendari|-4.0815|122.4189|s
KOE|El Tari Kupang International Airport|Kupang|-10.1685|123.6673|s
KSR|H. Aroeppala Airport|Sandy River|-6.1786|120.4372|s
KXB|Sangia Nibandera Airport|Pomalaa|-4.3412|121.524|m
LBJ|Komodo Airport|Labuan Bajo|-8.4862|119.8893|s
LKA|Gewayantana Airport|Larantuka|-8.3467|122.981|s
LLO|Lagaligo Airport|Palopo|-3.0852|120.2455|s
LNU|Robert Atty Bessing Airport|Malinau|3.5753|116.6197|s
LOP|Zainuddin Abdul Madjid International Airport|Praya|-8.7616|116.2738|m
MDC|Sam Ratulangi International Airport|Manado|1.5435|124.922|m
MOF|Frans Xavier Seda Airport|Maumere|-8.6377|122.2383|s
NAH|Naha Airport|Tahuna|3.6832|125.528|m
OJU|Tanjung Api Airport|Ampana|-0.8644|121.6231|s
PLW|Mutiara Airport|Palu|-0.9186|119.9097|m
RTG|Frans Sales Lega Airport|Ruteng|-8.5969|120.4783|s
SWQ|Sultan Muhammad Kaharuddin III Airport|Sumbawa Besar|-8.4891|117.4141|s
TJG|Tanjung Warukin Airport||-2.2166|115.436|m
TJS|Tanjung Harapan Airport|Tanjung Selor|2.8364|117.3736|s
TLI|Sultan Bantilan Airport|Toli-Toli|-1.0298|120.817|m
TMC|Lede Kalumbang Airport|Tambolaka|-9.4097|119.2445|s
TRK|Juwata International Airport|Tarakan|3.3264|117.5686|m
TRT|Toraja Airport||-3.1858|119.9177|m
UOL|Pogogul Airport|Kabupaten Buol|1.159|121.428|s
UPG|Sultan Hasanuddin International Airport|Makassar|-5.0733|119.5445|l|3700|Ujung Pandang
WGP|Waingapu Airport|Waingapu|-9.6667|120.3|s
WNI|Matahora Airport|Wangi-wangi Island|-5.294|123.634|m`,
  'ID Asia/Pontianak': `
NPO|Nangapinoh Airport|Nangah Pinoh|-0.3489|111.7475|m
PSU|Putussibau Airport|Putussibau|0.8333|112.9333|m
SQG|Tebelian Airport|Sintang|0.0636|111.4735|m`,
  'IE Europe/Dublin': `
CFN|Donegal Airport|Donegal|55.0417|-8.3403|m
DUB|Dublin International Airport|Dublin|53.4288|-6.2675|l|3200
KIR|Kerry County Airport|Kerry|52.1815|-9.5357|m
NOC|Ireland West Airport Knock|Knock|53.914|-8.8105|m
ORK|Cork Airport|Cork|51.8491|-8.4898|m
SNN|Shannon Airport|Shannon|52.702|-8.9248|l|3100
WAT|Waterford Airport|Waterford|52.1889|-7.0815|m`,
  'IL Asia/Jerusalem': `
ETM|Eilat-Ramon Airport|Eilat|29.7272|35.014|l|3400
HFA|Haifa Airport|Haifa|32.8115|35.0446|m
TLV|Ben Gurion Airport|Tel Aviv|32.0129|34.8808|l|3500|תל אביב`,
  'IM Europe/Isle_of_Man': `
IOM|Isle of Man Airport|Isle of Man|54.0868|-4.6332|m`,
  'IN Asia/Kolkata': `
AGR|Agra Airport|Agra|27.1583|77.9628|m
AGX|Agatti Island Airport|Agatti Island|10.829|72.1799|m
AIP|Adampur Airport|Adampur|31.4331|75.7606|s
AJL|Aizawl Airport|Aizawl|23.839|92.6248|m
AMD|Sardar Vallabhbhai Patel International Airport|Ahmedabad|23.0772|72.6346|l|3300
ATQ|Sri Guru Ram Dass Jee International Airport|Amritsar|31.7096|74.7973|m
AYJ|Ayodhya Airport|Ayodhya|26.748|82.1508|s
BBI|Biju Patnaik International Airport|Bhubaneswar|20.2529|85.8174|m
BDQ|Vadodara Airport|Vadodara|22.3361|73.2263|m
BEK|Bareilly Airport|Bareilly|28.422|79.4509|m
BHJ|Shyamji Krishna Verma Airport|Bhuj|23.2875|69.6706|m
BHO|Raja Bhoj Airport|Bhopal|23.2906|77.3355|m
BHU|Bhavnagar Airport|Bhavnagar|21.755|72.1844|m
BLR|Kempegowda International Airport|Bengaluru|13.1983|77.7065|l|4000|Bangalore, ಬೆಂಗಳೂರು
BOM|Chhatrapati Shivaji Maharaj International Airport|Mumbai|19.0887|72.8645|l|3300|Bombay, मुंबई
CCJ|Kozhikode Calicut International Airport|Kozhikode|11.1388|75.95|m||Calicut
CCU|Netaji Subhas Chandra Bose Airport|Kolkata|22.6575|88.4471|l|3500|Calcutta, কলকাতা
CDP|Kadapa Airport|Kadapa|14.5146|78.7648|m
CJB|Coimbatore International Airport|Coimbatore|11.031|77.0389|m
CNN|Kannur International Airport|Mattanur|11.92|75.55|m
COK|Cochin International Airport|Kochi|10.152|76.4019|l|3200
DBR|Darbhanga Airport|Darbhanga|26.1947|85.9175|m
DED|Dehra Dun Airport|Dehradun|30.1892|78.1766|m
DEL|Indira Gandhi International Airport|Delhi|28.5543|77.0936|l|4400|New Delhi, दिल्ली
DGH|Deoghar Airport|Deoghar|24.4447|86.7025|s
DHM|Gaggal Airport|Dharamsala|32.1655|76.2607|m
DIB|Dibrugarh Airport|Dibrugarh|27.4832|95.0165|m
DIU|Diu Airport|Diu|20.7167|70.9167|s
DMU|Dimapur Airport|Dimāpur|25.8798|93.7729|m
DXN|Noida International Airport|Noida|28.1756|77.6061|l|4000
GAU|Lokpriya Gopinath Bordoloi International Airport|Guwahati|26.1052|91.5884|m
GAY|Gaya Airport|Gaya|24.7467|84.9458|m
GBI|Kalaburagi Airport|Kalaburagi|17.3078|76.9581|s
GDB|Gondia Airport|Gondiā|21.5263|80.2905|m
GOI|Dabolim International Airport|Goa|15.3809|73.8314|l|3300
GOP|Gorakhpur Airport|Gorakhpur|26.7469|83.4438|m
GOX|Manohar International Airport|Goa|15.7444|73.8608|m
GWL|Gwalior Airport|Gwalior|26.2939|78.23|m
HBX|Hubli Airport|Hubballi|15.3596|75.0863|m
HDO|Hindon Airport|Ghāziābād|28.7077|77.3589|s
HGI|Itanagar Hollongi Airport|Itanagar|26.9668|93.6388|m
HJR|Khajuraho Airport|Khajuraho Group of Monuments|24.8187|79.9164|m
HSR|Hirasar Airport|Rajkot|22.3791|71.0397|l|3100
HSS|Maharaja Agrasen International Airport|Hisar|29.1794|75.7553|m
HYD|Rajiv Gandhi International Airport|Hyderabad|17.2309|78.4328|l|3700
IDR|Devi Ahilya Bai Holkar Airport|Indore|22.7272|75.8082|m
IMF|Imphal Airport|Imphal|24.7646|93.8971|m
ISK|Nashik International Airport|Ozar|20.1167|73.9167|m
IXA|Maharaja Bir Bikram Singh Airport|Agartala|23.8926|91.2445|m
IXB|Bagdogra Airport|Bagdogra|26.6849|88.3248|m
IXC|Shaheed Bhagat Singh International Airport|Chandigarh|30.6768|76.788|m
IXD|Allahabad Airport|Prayagraj|25.4397|81.7361|m
IXE|Mangalore International Airport|Mangaluru|12.9546|74.8868|m
IXG|Belgaum Airport|Belagavi|15.8586|74.6183|m
IXI|Lilabari Airport|North Lakhimpur|27.2883|94.0921|m
IXJ|Satwari Airport|Jammu|32.6891|74.8374|m
IXK|Keshod Airport|Keshod|21.3194|70.2708|m
IXL|Kushok Bakula Rimpoche Airport|Leh|34.1404|77.5475|m
IXM|Madurai Airport|Madurai|9.8386|78.0895|m
IXP|Pathankot Airport||32.2336|75.6346|m
IXR|Birsa Munda Airport|Ranchi|23.3182|85.3229|m
IXS|Kumbhirgram Airport|Silchar|24.916|92.9793|m
IXU|Aurangabad Airport|Aurangabad|19.8665|75.3972|m
IXY|Kandla Airport|Kāndla|23.1111|70.1042|m
IXZ|Veer Savarkar International Airport|Port Blair|11.6411|92.7297|m
JAI|Jaipur International Airport|Jaipur|26.8303|75.8104|m
JDH|Jodhpur Airport|Jodhpur|26.2511|73.0489|m
JGA|Govardhanpur Airport|Jamnagar|22.4633|70.0119|m
JGB|Jagdalpur Airport|Jagdalpur|19.0667|82.0333|s
JLG|Jalgaon Airport|Jalgaon|20.9619|75.6267|s
JLR|Jabalpur Airport|Jabalpur|23.1778|80.052|m
JRG|Veer Surendra Sai Airport|Jharsuguda|21.9134|84.0512|s
JRH|Rowriah Airport|Jorhat|26.7345|94.1849|m
JSA|Jaisalmer Airport|Jaisalmer|26.8886|70.8649|m
KJB|Kurnool Airport|Kurnool|15.7164|78.1683|m
KLH|Kolhapur Airport|Kolhāpur|16.6647|74.2893|m
KNU|Kanpur Airport|Kanpur|26.4043|80.4099|m
KQH|Kishangarh Airport|Kishangarh|26.591|74.813|m
KUU|Bhuntar Airport|Kulu|31.8767|77.1543|m
LKO|Chaudhary Charan Singh International Airport|Lucknow|26.7643|80.8842|m
LTU|Latur Airport|Latur|18.4096|76.4663|m
MAA|Chennai International Airport|Chennai|12.9901|80.1687|l|3400|Madras, சென்னை
MYQ|Mysore Airport|Mysuru|12.3072|76.6497|s
NAG|Dr. Babasaheb Ambedkar International Airport|Nagpur|21.0974|79.043|m
NDC|Shri Guru Gobind Singh Ji Airport, Nanded|Nanded|19.1833|77.3167|m
NMI|Navi Mumbai International Airport|Mumbai|18.9919|73.0617|l|4000|New Bombay, नवी मुंबई
PAB|Bilaspur Airport||21.9884|82.111|m
PAT|Jay Prakash Narayan International Airport|Patna|25.5949|85.0907|m
PBD|Porbandar Airport|Porbandar|21.6472|69.6569|m
PGH|Pantnagar Airport|Pantnagar|29.0319|79.4736|m
PNQ|Pune International Airport|Pune|18.5797|73.9181|l||Poona
PNY|Puducherry Airport|Puducherry|11.969|79.8128|m
PYG|Pakyong Airport|Gangtok|27.2325|88.5883|s
RDP|Kazi Nazrul Islam Airport|Durgapur|23.6214|87.2433|m
REW|Rewa Airport|Rewa|24.5035|81.2203|m
RJA|Rajahmundry Airport|Rajamahendravaram|17.1096|81.8208|m
RPR|Swami Vivekananda Airport|Raipur|21.1846|81.7398|m
SAG|Shirdi Airport|Shirdi|19.6886|74.3789|m
SDW|Sindhudurg Airport||16|73.5333|m
SHL|Shillong Airport|Shillong|25.7049|91.976|m
STV|Surat International Airport|Surat|21.1177|72.7453|m
SXR|Sheikh Ul-Alam International Airport Srinagar|Srinagar|33.9871|74.7742|m
TCR|Tuticorin Airport|Thoothukudi|8.7242|78.0259|s
TEZ|Tezpur Airport|Tezpur|26.7068|92.7779|m
TIR|Tirupati Airport|Tirupati|13.6357|79.5429|s
TRV|Thiruvananthapuram International Airport|Thiruvananthapuram|8.4821|76.9202|l|3300|Trivandrum
TRZ|Tiruchirapalli International Airport|Tiruchirappalli|10.7659|78.7158|m
UDR|Maharana Pratap Airport|Udaipur|24.6192|73.8913|m
VGA|Vijayawada Airport|Vijayawada|16.5294|80.7972|m
VNS|Lal Bahadur Shastri International Airport|Varanasi|25.4497|82.8537|m
VTZ|Visakhapatnam Airport|Visakhapatnam|17.7236|83.2277|m`,
  'IN Europe/Lisbon': `
AVR|Amravati Airport|Amravati|38.8832|-9.0299|m`,
  'IQ Asia/Baghdad': `
BGW|Baghdad International Airport|Baghdad|33.2633|44.2329|l|3800|بغداد
BSR|Basra International Airport|Basrah|30.5527|47.6669|m
EBL|Erbil International Airport|Erbil|36.2381|43.9467|m|3500
ISU|Sulaimaniyah International Airport|Sulaymaniyah|35.5609|45.3147|m
NJF|Al-Najaf International Airport|Najaf|31.9899|44.4043|m`,
  'IR Asia/Tehran': `
ABD|Abadan Airport|Abadan|30.3639|48.2266|m
ADU|Ardabil Airport|Ardabīl|38.3238|48.4213|m
AEU|Abu Musa Airport|Abu Musa Island|25.8755|55.0339|m
AFZ|Sabzevar Airport|Sabzevar|36.1715|57.6033|m
AWZ|Ahwaz International Airport|Ahvaz|31.3374|48.7619|m
AZD|Yazd Airport|Yazd|31.9049|54.2765|m|3100
BDH|Bandar Lengeh International Airport|Bandar-e Lengeh|26.5295|54.8291|m
BJB|Bojnurd International Airport|Bojnūrd|37.4897|57.3088|m
BND|Bandar Abbas International Airport|Bandar Abbas|27.2178|56.379|m
BUZ|Bushehr Airport|Bushehr|28.9451|50.8349|m|3300
BXR|Bam Airport|Bam|29.0801|58.4494|m
DEF|Dezful Airport|Dezful|32.4338|48.3984|m
GCH|Gachsaran Airport|Dogonbadan|30.3364|50.8317|m
GSM|Dayrestan Airport|Qeshm Island|26.7547|55.9023|s|3200
HDM|Hamadan Airport|Hamadān|34.8674|48.5564|m
IFN|Isfahan International Airport|Isfahan|32.7509|51.8612|m|3300
IKA|Imam Khomeini International Airport|Tehran|35.4181|51.1439|l|3700|Teheran, تهران
KER|Kerman Airport|Kerman|30.2729|56.9505|m
KHD|Khorramabad Airport|Khorramabad|33.4386|48.2808|m
KHK|Khark Airport|Kharg Island|29.2617|50.3236|m
KIH|Kish International Airport|Kish Island|26.5262|53.9802|m
KKS|Kashan Airport|Kashan|33.8953|51.577|m
KSH|Kermanshah Airport|Kermanshah|34.3458|47.1581|m
LFM|Lamerd Airport|Lamerd|27.3694|53.1954|m
LRR|Lar Airport|Lār|27.6697|54.3828|m
MHD|Mashhad International Airport|Mashhad|36.2346|59.6402|l|3500
MRX|Mahshahr Airport|Bandar-e Māhshahr|30.5538|49.1494|m
NSH|Now Shahr Airport|Nowshahr|36.6636|51.4652|m
OMH|Urmia Airport|Orūmīyeh|37.665|45.0656|m
PFQ|Parsabad Moghan Airport|Pārsābād|39.6069|47.8775|s
PGU|Ala'Marvdasht Airport|Bandar-e ‘Asalūyah|27.384|52.7355|m
PYK|Payam|Karaj|35.776|50.8269|m
RAS|Rasht Airport|Rasht|37.3255|49.6056|m
RJN|Rafsanjan Airport|Rafsanjān|30.2969|56.0567|m
RZR|Ramsar Airport|Rāmsar|36.9046|50.6824|m
SDG|Sanandaj Airport|Sanandaj|35.2515|47.0138|m
SRY|Dashte Naz Airport|Sari|36.6446|53.1887|m
SYZ|Shahid Dastgheyb International Airport|Shiraz|29.5402|52.5902|l|3700
TBZ|Tabriz Airport|Tabriz|38.1337|46.2355|m
THR|Mehrabad International Airport|Tehran|35.6885|51.3126|l|3600|Teheran, تهران
XBJ|Birjand Airport|Bīrjand|32.8937|59.2777|m|3200
ZAH|Zahedan Airport|Zahedan|29.4767|60.9061|m|3100
ZBR|Chah-Bahar Airport|Chabahar|25.4365|60.3796|m`,
  'IS Atlantic/Reykjavik': `
AEY|Akureyri Airport|Akureyri|65.6546|-18.0751|m
EGS|Egilsstadir Airport|Egilsstaðir|65.2778|-14.4028|m
HFN|Hornafjordur Airport||64.2956|-15.2273|m
HZK|Husavik Airport|Norðurþing|65.9558|-17.4197|m
IFJ|Isafjordur Airport|Ísafjörður|66.0597|-23.1328|m
KEF|Keflavik International Airport|Reykjavík|63.9782|-22.6228|l|3300|REK
RKV|Reykjavik Domestic Airport|Reykjavík|64.1311|-21.9325|m`,
  'IT Europe/Rome': `
AHO|Alghero-Fertilia Airport|Alghero|40.6304|8.2959|m
AOI|Ancona Falconara Airport|Ancona|43.6163|13.3623|m
BDS|Brindisi - Salento Airport|Brindisi|40.6635|17.9396|l
BGY|Orio al Serio International Airport|Milan|45.6677|9.7076|l||MIL, Milano, Bergamo
BLQ|Guglielmo Marconi Airport|Bologna|44.5354|11.2887|l
BRI|Bari International Airport-Karol Wojtyla|Bari|41.1376|16.7574|l
BZO|Bolzano Airport|Bolzano|46.4624|11.3305|m
CAG|Cagliari Elmas Airport|Cagliari|39.2514|9.0543|l
CIA|Rome Ciampino Giovan Battista Pastine Airport|Rome|41.7993|12.5949|l||ROM, Roma
CIY|Comiso Airport|Comiso|36.9962|14.6092|m
CRV|Crotone Airport|Crotone|38.9963|17.0808|m
CTA|Catania-Fontanarossa Airport|Catania|37.4667|15.0664|l
CUF|Levaldigi Airport|Cuneo|44.5476|7.6233|m
EBA|Marina Di Campo Airport|Isola d'Elba|42.7631|10.2404|m
FCO|Leonardo da Vinci-Fiumicino Airport|Rome|41.814|12.251|l|5200|ROM, Roma
FLR|Florence Airport, Peretola|Florence|43.81|11.205|l||Firenze
FOG|Gino Lisa Airport|Foggia|41.434|15.5444|m
FRL|Luigi Ridolfi Airport|Forlì|44.1986|12.0708|m
GOA|Genoa Cristoforo Colombo Airport|Genoa|44.4151|8.8508|m
LIN|Milano Linate Airport|Milan|45.4453|9.277|l||MIL, Milano
LMP|Lampedusa Airport|Lampedusa|35.5|12.6167|m
MXP|Milano Malpensa Airport|Milan|45.6306|8.7281|l|3800|MIL, Milano
NAP|Naples International Airport|Naples|40.886|14.2907|l||Napoli
OLB|Olbia Costa Smeralda Airport|Olbia|40.9031|9.5148|m
PEG|Perugia San Francesco d'Assisi – Umbria International Airport|Perugia|43.0981|12.514|m
PMF|Parma Airport|Milan|44.8222|10.2953|m
PMO|Palermo-Punta Raisi Airport|Palermo|38.176|13.1032|l|3400
PNL|Pantelleria Airport|Pantelleria|36.8136|11.9661|m
PSA|Pisa International Airport|Pisa|43.6842|10.3931|l|3100
PSR|Abruzzo Airport|Pescara|42.4372|14.1872|m
QSR|Salerno Costa d'Amalfi Airport|Salerno|40.6201|14.9208|m
REG|Tito Menniti Airport|Reggio Calabria|38.0753|15.6508|m
RMI|Federico Fellini International Airport|Rimini|44.023|12.6196|m
SUF|Lamezia Terme International Airport|Lamezia Terme|38.91|16.245|m
TPS|Trapani-Birgi Airport|Trapani|37.9114|12.4879|m
TRN|Turin Airport|Turin|45.2007|7.6496|l|3200|Torino
TRS|Trieste - Friuli Venezia Giulia Airport|Trieste|45.8279|13.4667|m
TSF|Treviso Airport|Venice|45.6484|12.1944|m
VBS|Montichiari Airport|Verona|45.4254|10.3265|m
VCE|Venice Marco Polo Airport|Venice|45.5057|12.3508|l|3200|Venezia
VRN|Valerio Catullo Airport|Verona|45.3969|10.8904|l|3100`,
  'JE Europe/Jersey': `
JER|Jersey Airport|Saint Helier|49.2053|-2.1943|m`,
  'JM America/Jamaica': `
KIN|Norman Manley International Airport|Kingston|17.9357|-76.7876|l
KTP|Tinson Airport|Kingston|17.9875|-76.8233|m
MBJ|Sangster International Airport|Montego Bay|18.4985|-77.9166|m
OCJ|Ian Fleming International Airport|Ocho Rios|18.4006|-76.9697|m`,
  'JO Asia/Amman': `
ADJ|Marka International Airport|Amman|31.9753|35.9828|m
AMM|Queen Alia International Airport|Amman|31.7233|35.9941|l|3900|عمان
AQJ|King Hussein International Airport|Aqaba|29.6101|35.0215|m`,
  'JP Asia/Tokyo': `
AKJ|Asahikawa Airport|Asahikawa|43.6711|142.4545|m
AOJ|Aomori Airport|Aomori|40.7388|140.6892|m
ASJ|Amami Airport|Amami Ōshima|28.4315|129.7079|m
AXJ|Amakusa Airport|Amakusa|32.4833|130.1556|s
AXT|Akita Airport|Akita|39.6118|140.2201|m
CTS|New Chitose Airport|Sapporo|42.7752|141.6925|l|3100|SPK, 札幌
FKS|Fukushima Airport|Fukushima|37.2267|140.4328|m
FSZ|Shizuoka Airport|Shizuoka|34.7961|138.1894|m
FUJ|Fukue Airport|Fukuechō|32.6678|128.8376|m
FUK|Fukuoka Airport|Fukuoka|33.5858|130.4502|l||福岡
GAJ|Yamagata Airport|Yamagata|38.4106|140.3658|m
HAC|Hachijo Jima Airport|Hachijō Jima|33.1179|139.7812|m
HIJ|Hiroshima Airport|Hiroshima|34.4361|132.9194|m
HKD|Hakodate Airport|Hakodate|41.7761|140.8158|m
HNA|Hanamaki Airport|Hanamaki|39.4269|141.1308|m
HND|Haneda Airport|Tokyo|35.5454|139.7918|l|4300|TYO, 東京, 羽田
HSG|Saga Airport|Saga|33.1538|130.3028|m
IBR|Ibaraki Airport|Ibaraki|36.1817|140.4147|m
IKI|Iki Airport|Iki Shi|33.7456|129.7883|m
ISG|Painushima Ishigaki Airport|Ishigaki|24.3445|124.187|m
ITM|Osaka International Airport|Osaka|34.7837|135.4405|l|3200|OSA, 大阪, Itami, 伊丹
IWJ|Hagi-Iwami Airport|Masuda|34.6764|131.7903|m
IWK|Iwakuni Kintaikyo Airport|Iwakuni|34.1449|132.2469|m
IZO|Izumo Airport|Izumo|35.4149|132.8858|m
KCZ|Kochi Ryoma Airport|Kochi|33.5477|133.6749|m
KIJ|Niigata Airport|Niigata|37.952|139.1132|m
KIX|Kansai International Airport|Osaka|34.4329|135.2326|l|4000|OSA, 大阪, 関西
KKJ|Kitakyushu Airport|Kitakyushu|33.8462|131.0349|m
KKX|Kikaiga Shima Airport|Kikai Chō|28.3214|129.9281|m
KMI|Miyazaki Airport|Miyazaki|31.8725|131.4415|m
KMJ|Kumamoto Airport|Kumamoto|32.8341|130.858|m
KMQ|Komatsu Airport|Komatsu|36.3946|136.4065|m
KOJ|Kagoshima Airport|Kagoshima|31.8034|130.719|l|3100|鹿児島
KTD|Kitadaito Airport|Kitadaitō Son|25.9444|131.3252|m
KUH|Kushiro Airport|Kushiro|43.0457|144.1968|m
KUM|Yakushima Airport|Yaku-shima|30.3856|130.6592|m
MBE|Monbetsu Airport|Mombetsu|44.3039|143.404|m
MMB|Memanbetsu Airport|Ozora|43.8811|144.16|m
MMD|Minamidaito Airport|Minamidaitō Son|25.8464|131.2637|m
MMJ|Matsumoto Airport|Matsumoto|36.1668|137.9225|m
MMY|Miyako Airport|Miyako Island|24.7792|125.2978|m
MSJ|Misawa Airport|Misawa|40.7032|141.368|m
MYE|Miyake Jima Airport|Miyake Jima|34.0694|139.5625|m
MYJ|Matsuyama Airport|Matsuyama|33.8291|132.7041|m
NGO|Chubu Centrair International Airport|Nagoya|34.8584|136.8055|l|3300|名古屋
NGS|Nagasaki Airport|Nagasaki|32.9144|129.9226|m
NKM|Nagoya Airport|Nagoya|35.2539|136.9196|m
NRT|Narita International Airport|Tokyo|35.773|140.3855|l|4900|TYO, 東京, 成田
NTQ|Noto Airport|Wajima|37.2947|136.9568|m
OBO|Tokachi-Obihiro Airport|Obihiro|42.732|143.2124|m
OGN|Yonaguni Airport||24.4659|122.9797|m
OIM|Oshima Airport|Ō Shima|34.7792|139.365|m
OIR|Okushiri Airport|Okushiri|42.072|139.4349|m
OIT|Oita Airport|Ōita|33.4772|131.7324|m
OKA|Naha Airport|Okinawa|26.194|127.6395|l|3300|那覇, 沖縄
OKD|Sapporo Okadama Airport (OKD)|Sapporo|43.1104|141.382|m
OKE|Okino Erabu Airport|Okinoerabujima Island|27.4317|128.7056|m
OKI|Oki Island Airport|Oki-gun|36.1795|133.3225|m
OKJ|Okayama Momotaro Airport|Okayama|34.7602|133.8528|m
ONJ|Odate Noshiro Airport|Ōdate|40.1964|140.3738|m
RIS|Rishiri Airport|Rishiri Chō|45.242|141.1875|m
RNJ|Yoron Airport|Yoronjima|27.0422|128.4063|m
SDJ|Sendai Airport|Sendai|38.1405|140.916|l|3100|仙台
SDS|Sado Shima Airport|Sado Shi|38.0602|138.414|m
SHB|Nakashibetsu Airport|Nakashibetsu|43.5722|144.9561|m
SHI|Shimojishima Airport|Miyako Island|24.8269|125.145|m
SHM|Shirahama Airport|Shirahama|33.6614|135.3581|m
SYO|Shonai Airport|Shonai|38.8094|139.7906|m
TAK|Takamatsu Airport|Takamatsu|34.219|134.0183|m
TJH|Tajima Airport|Toyooka|35.5137|134.7877|m
TKN|Tokunoshima Airport|Tokuno Shima|27.8333|128.8833|m
TKS|Tokushima Awaodori Airport|Tokushima|34.1328|134.6065|m
TNE|New Tanegashima Airport|Tanega Shima|30.6048|130.9929|m
TOY|Toyama Airport|Toyama|36.6424|137.1895|m
TRA|Tarama Airport||24.6538|124.6768|m
TSJ|Tsushima Airport|Tsushima|34.2862|129.3264|m
TTJ|Tottori Airport|Tottori-shi|35.5259|134.1676|m
UBJ|Yamaguchi Ube Airport|Ube|33.9334|131.2749|m
UEO|Kume-jima Airport|Kumejima|26.3653|126.7194|m
UKB|Kobe Airport|Osaka|34.6373|135.2284|m||OSA, 大阪
WKJ|Hokkaido Airport|Wakkanai|45.3994|141.7974|m
YGJ|Miho Airport|Yonago|35.4915|133.236|m`,
  'KE Africa/Nairobi': `
ASV|Amboseli Airport|Amboseli Safari Camp|-2.645|37.2531|m
EDL|Eldoret Airport|Eldoret|0.404|35.2367|m
KIS|Kisumu International Airport|Kisumu|-0.0887|34.7238|m
LAU|Lamu Airport|Manda Island|-2.25|40.9117|m
MBA|Moi International Airport|Mombasa|-4.0263|39.599|l|3200
MRE|Mara Serena Airport|Maasai Mara Game Reserve|-1.4061|35.0081|m
MYD|Malindi Airport|Malindi|-3.2308|40.1005|m
NBO|Jomo Kenyatta International Airport|Nairobi|-1.3167|36.9314|l|3600
NYK|Nanyuki Airport|Nanyuki|-0.0624|37.041|m
OLG|Olare Airport|Maasai Mara Game Reserve|-1.3244|35.2474|m
OSJ|Ol Seki Airstrip|Maasai Mara Game Reserve|-1.3784|35.3785|m
WIL|Wilson Airport|Nairobi|-1.318|36.8132|m
WJR|Wajir Airport|Wajir|1.7332|40.0916|m`,
  'KG Asia/Bishkek': `
BSZ|Manas International Airport|Bishkek|43.0613|74.4776|l|3600|FRU, Frunze, Бишкек
IKU|Issyk-Kul International Airport|Issyk-Kul Region|42.5856|76.7012|m
OSS|Osh Airport|Osh|40.6077|72.7865|m`,
  'KH Asia/Phnom_Penh': `
BBM|Battambang Airport|Battambang|13.0955|103.2245|m
KOS|Sihanouk International Airport|Sihanoukville|10.5807|103.6391|s
KTI|Techo International Airport|Phnom Penh|11.3629|104.9166|l|4000|PNH
SAI|Siem Reap–Angkor International Airport|Siem Reap|13.3692|104.2231|l|4000|REP`,
  'KI Pacific/Kiritimati': `
CXI|Christmas Island Airport|Kiritimati Island|1.9863|-157.35|m`,
  'KI Pacific/Tarawa': `
AAK|Aranuka Airport|Aranuka Island|0.1853|173.637|s
BBG|Butaritari Airport|Butaritari Atoll|3.0858|172.811|s
TRW|Bonriki Airport|Tarawa|1.3816|173.147|m`,
  'KM Indian/Comoro': `
AJN|Ouani Airport|Ouani|-12.1311|44.4305|m
HAH|Prince Said Ibrahim International Airport|Moroni|-11.5354|43.2738|m
NWA|Bandar Es Eslam Airport|Bandaressalam|-12.2987|43.7672|m`,
  'KN America/St_Kitts': `
NEV|Vance W. Amory International Airport|Charlestown|17.205|-62.5925|m
SKB|Robert L. Bradshaw International Airport|Saint Kitts|17.3108|-62.714|m`,
  'KP Asia/Pyongyang': `
DSO|Sondok Airport|Chongpyong County|39.7473|127.4746|m
FNJ|Pyongyang Sunan International Airport|Pyongyang|39.2006|125.6754|m
RGO|Chongjin Orang Airport|Chongjin|41.4281|129.647|m
WOS|Wonsan Kalma Airport|Wŏnsan|39.1664|127.4842|m`,
  'KR Asia/Seoul': `
CJJ|Cheongju International Airport|Cheongju-si|36.7224|127.4951|m
CJU|Jeju International Airport|Jeju City|33.5029|126.4865|l|3200|Cheju, 제주
GMP|Gimpo International Airport|Seoul|37.5588|126.7925|l|3400|SEL, 서울, 김포
HIN|Sacheon Airport|Chinju|35.0887|128.071|m
ICN|Incheon International Airport|Seoul|37.4626|126.4392|l|3900|SEL, 서울, 인천
KPO|Pohang Airport|Pohang|35.9879|129.4205|m
KUV|Gunsan Airport|Gunsan|35.9038|126.616|m
KWJ|Gwangju Airport|Gwangju|35.1263|126.809|m
MWX|Muan International Airport|Muan|34.9914|126.3828|l
PUS|Gimhae International Airport|Busan|35.1796|128.938|l|3200|Pusan, 부산
RSU|Yeosu Airport|Yeosu|34.8419|127.6127|m
TAE|Daegu International Airport|Daegu|35.8941|128.659|m
USN|Ulsan Airport|Ulsan|35.5937|129.356|m
WJU|Wonju Airport|Wŏnju|37.4419|127.9658|m
YNY|Yangyang Airport|Yangyang|38.0595|128.664|m`,
  'KW Asia/Kuwait': `
KWI|Kuwait International Airport|Kuwait City|29.2169|47.9699|l|4600|الكويت`,
  'KY America/Cayman': `
CYB|Charles Kirkconnel International Airport|Cayman Brac Island|19.6902|-79.8794|m
GCM|Owen Roberts International Airport|Grand Cayman|19.2928|-81.3577|l`,
  'KZ Asia/Almaty': `
ALA|Almaty International Airport|Almaty|43.3557|77.0443|l|4200|Alma-Ata, Алматы
BXH|Balkhash Airport|Balqash|46.8942|75.0044|m
CIT|Shymkent International Airport|Shymkent|42.3642|69.4791|m
DMB|Taraz Airport|Taraz|42.8554|71.3046|m
DZN|Zhezkazgan Airport|Zhezqazghan|47.7088|67.7392|m
HSA|Hazrat Sultan International Airport (HSIA)|Turkistan|43.3111|68.5504|l|3200
KGF|Karaganda Airport|Karagandy|49.6753|73.3284|m
KOV|Kokshetau Airport|Kokshetau|53.3291|69.5947|m
NQZ|Nursultan Nazarbayev International Airport|Astana|51.0222|71.4671|l|3300|TSE, Nur-Sultan, Астана
PLX|Semey International Airport|Semey|50.3513|80.2344|m
PPK|Petropavlovsk Airport|Petropavl|54.7833|69.1833|m
PWQ|Pavlodar Airport|Pavlodar|52.1949|77.074|m
TDK|Taldykorgan Airport|Taldykorgan|45.1226|78.4428|m
UKK|Ust-Kamenogorsk Airport|Ust-Kamenogorsk|50.0351|82.4977|m
USJ|Usharal Airport|Usharal|46.1903|80.8314|s`,
  'KZ Asia/Aqtobe': `
AKX|Aktobe International Airport|Aktobe|50.2493|57.2114|m`,
  'KZ Asia/Atyrau': `
GUW|Atyrau Airport|Atyrau|47.1228|51.8296|m`,
  'KZ Asia/Oral': `
SCO|Aktau International Airport|Aktau|43.8574|51.0891|m
URA|Oral Ak Zhol Airport|Oral|51.1537|51.5386|m`,
  'KZ Asia/Qostanay': `
KSN|Kostanay Airport|Kostanay|53.2|63.55|m`,
  'KZ Asia/Qyzylorda': `
KZO|Kzyl-Orda Airport|Kyzylorda|44.7122|65.5929|s`,
  'LA Asia/Vientiane': `
LPQ|Luang Prabang International Airport|Luang Prabang|19.8971|102.1637|m
LXG|Luang Namtha Airport|Luang Namtha|20.967|101.4|s
ODY|Oudomxay Airport|Muang Xay|20.682|101.9931|s
PKZ|Pakse Airport|Pakse|15.1363|105.7813|m
VTE|Wattay International Airport|Vientiane|17.9883|102.5633|m
XKH|Xieng Khouang Airport|Phonsavan|19.4443|103.1518|s`,
  'LB Asia/Beirut': `
BEY|Beirut-Rafic Hariri International Airport|Beirut|33.8191|35.4799|l|3900|Beyrouth, بيروت`,
  'LC America/St_Lucia': `
SLU|George F. L. Charles Airport|Saint Lucia Island|14.02|-60.9958|m
UVF|Hewanorra Airport|Saint Lucia Island|13.7332|-60.9526|l||St Lucia`,
  'LK Asia/Colombo': `
BTC|Batticaloa Airport|Batticaloa|7.7049|81.6785|m
CMB|Bandaranaike International Airport|Colombo|7.1807|79.8841|l|3200
HRI|Mattala Rajapaksa International Airport|Hambantota|6.2845|81.1241|l|4000
JAF|Kankesanturai Airport|Jaffna|9.7917|80.075|m
KCT|Koggala Airport|Koggala|5.9938|80.3197|m
RML|Ratmalana Airport|Colombo|6.8194|79.8875|m
TRR|China Bay Airport|Trincomalee|8.539|81.1819|m`,
  'LR Africa/Monrovia': `
MLW|Spriggs Payne Airport|Monrovia|6.2894|-10.7583|m
ROB|Roberts International Airport|Monrovia|6.2338|-10.3623|l|3200`,
  'LS Africa/Maseru': `
MSU|Moshoeshoe International Airport|Maseru|-29.4556|27.5545|m`,
  'LT Europe/Vilnius': `
KUN|Kaunas Airport|Kaunas|54.9639|24.0848|m
PLQ|Palanga International Airport|Palanga|55.9731|21.0938|m
VNO|Vilnius International Airport|Vilnius|54.6341|25.2858|l`,
  'LU Europe/Luxembourg': `
LUX|Luxembourg Airport|Luxembourg|49.6266|6.2115|l|3500|Luxemburg, Lëtzebuerg`,
  'LV Europe/Riga': `
LPX|Liepaya Airport|Liepāja|56.5167|21.1|m
RIX|Riga International Airport|Riga|56.9208|23.9707|l|3200`,
  'LY Africa/Tripoli': `
AKF|Kufra Airport|Kufra|24.1839|23.3208|m
BEN|Benina International Airport|Benina|32.0969|20.2694|m
GHT|Ghat Airport|Ghat|25.1351|10.1476|m
LAQ|La Braq Airport|Al Bayḑā’|32.7909|21.9528|m
MJI|Mitiga International Airport|Tripoli|32.8918|13.2876|l|3200
MRA|Misurata Airport|Misratah|32.3253|15.061|s
SEB|Sebha Airport|Sabha|27.0015|14.4614|m
SRX|Gardabya Airport|Sirte|31.0599|16.6107|m
TOB|Tobruk Airport|Tobruk|31.861|23.907|s`,
  'MA Africa/Casablanca': `
AGA|Agadir Al Massira Airport|Agadir|30.3226|-9.4115|l|3100
AHU|Charif Al Idrissi Airport|Al Hoceïma|35.1797|-3.8369|m
CMN|Mohammed V International Airport|Casablanca|33.3674|-7.59|l|3400|الدار البيضاء
ERH|Moulay Ali Cherif Airport|Errachidia|31.947|-4.4003|m
ESU|Essaouira Mogador Airport|Essaouira|31.3975|-9.6817|m
EUN|Hassan I Airport|Laayoune|27.1426|-13.224|m
FEZ|Fes-Saiss Airport|Fes|33.9273|-4.9779|l|3100
NDR|Nador El Aroui International Airport|Nador|34.9929|-3.0262|m
OUD|Oujda Angads Airport|Oujda|34.7987|-1.933|m|3200
OZG|Zagora Airport|Zagora|30.2671|-5.8525|m
OZZ|Ouarzazate Airport|Ouarzazate|30.9391|-6.9095|m
RAK|Marrakech Menara Airport|Marrakesh|31.607|-8.0363|l|3100
RBA|Rabat Sale Airport|Rabat|34.0515|-6.7515|l|3300
TNG|Tangier Ibn Battouta Airport|Tangier|35.7317|-5.9211|l|3300|Tanger
TTA|Tan Tan Airport|Tan-Tan|28.4482|-11.1614|m
TTU|Sania Ramel Airport|Tétouan|35.5958|-5.3123|m
VIL|Dakhla Airport|Dakhla|23.7145|-15.9291|m`,
  'MD Europe/Chisinau': `
RMO|Chisinau International Airport|Chisinau|46.9354|28.935|m||KIV, Kishinev`,
  'ME Europe/Podgorica': `
TGD|Podgorica Airport|Podgorica|42.3594|19.2519|l
TIV|Tivat Airport|Tivat|42.4036|18.7256|m`,
  'MF America/Marigot': `
SFG|Esperance Airport|Saint Martin|18.1006|-63.0489|m`,
  'MG Indian/Antananarivo': `
BPY|Besalampy Airport|Besalampy|-16.75|44.4833|m
DIE|Antsiranana/Arrachart Airport|Antsiranana|-12.3461|49.2925|m
FTU|Marillac Airport|Tôlanaro|-25.0381|46.9556|m
MJN|Amborovy Airport|Mahajanga|-15.6658|46.3531|m
MNJ|Mananjary Airport|Mananjary|-21.2071|48.3568|m
MOQ|Morondava Airport|Morondava|-20.2836|44.3183|m
NOS|Fascene Airport|Nosy Be|-13.3111|48.3139|m
SMS|Sainte Marie Airport|Sainte-Marie|-17.0942|49.8162|m
SVB|Sambava Airport|Sambava|-14.2769|50.175|m
TLE|Toliara Airport|Toliara|-23.3888|43.7239|m
TMM|Toamasina Ambalamanasy Airport|Toamasina|-18.11|49.3922|m
TNR|Ivato International Airport|Antananarivo|-18.7969|47.4788|l|3100
WMN|Maroantsetra Airport|Maroantsetra|-15.4365|49.6903|m`,
  'MH Pacific/Kwajalein': `
KWA|Kwajalein Airport|Kwajalein Island|8.7201|167.7315|m`,
  'MH Pacific/Majuro': `
MAJ|Amata Kabua International Airport|Majuro|7.0648|171.272|m`,
  'MK Europe/Skopje': `
OHD|Ohrid Airport|Ohrid|41.1802|20.7432|m
SKP|Skopje International Airport|Skopje|41.9616|21.6214|l||Скопје`,
  'ML Africa/Bamako': `
BKO|Bamako-Senou International Airport|Bamako|12.5335|-7.9499|l
GAQ|Gao Airport|Gao|16.2486|-0.0014|m
KYS|Kayes Airport|Kayes|14.4812|-11.4044|m
MZI|Mopti Airport|Mopti|14.5083|-4.085|m
TOM|Tombouctou Airport|Timbuktu|16.7322|-3.0053|m`,
  'MM Asia/Yangon': `
AKY|Sittwe Airport|Sittwe|20.1303|92.8803|m
BMO|Banmaw Airport|Bhamo|24.2684|97.2491|s
HEH|Heho Airport|Heho|20.7439|96.7934|s
KAW|Kawthaung Airport|Kawthoung|10.0493|98.538|m
KET|Keng Tung Airport|Kengtung|21.3016|99.636|m
KHM|Khamti Airport|Hkāmpti|25.9919|95.6772|s
KYP|Kyaukpyu Airport|Kyaukpyu|19.4291|93.5352|m
LIW|Loikaw Airport|Loikaw|19.6895|97.2144|m
LSH|Lashio Airport|Lashio|22.9779|97.7522|m
MDL|Mandalay International Airport|Mandalay|21.701|95.9778|l|3700
MGZ|Myeik Airport|Myeik|12.4398|98.6214|m
MNU|Mawlamyine Airport|Mawlamyine|16.4447|97.6607|s
MOG|Mong Hsat Airport|Möng Hsat|20.5187|99.257|m
MYT|Myitkyina Airport|Myitkyina|25.3843|97.3569|m
NYT|Nay Pyi Taw Airport|Nay Pyi Taw|19.6225|96.2014|m
NYU|Nyaung U Airport|Nyaung-U|21.1753|94.9283|s
PBU|Putao Airport|Putao|27.33|97.4263|m
RGN|Yangon International Airport|Yangon|16.9073|96.1332|l||Rangoon
SNW|Thandwe Airport|Thandwe|18.4539|94.3004|m
THL|Tachilek Airport|Tachilek|20.4839|99.9353|m
TVY|Dawei Airport|Dawei|14.1|98.2|m`,
  'MN Asia/Hovd': `
HVD|Khovd Airport|Khovd|47.9537|91.6273|m`,
  'MN Asia/Ulaanbaatar': `
AVK|Arvaikheer Airport|Arvayheer|46.2503|102.802|m
BYN|Bayankhongor Airport|Bayanhongor|46.1634|100.704|m
DLZ|Gurvan Saikhan Airport|Dalandzadgad|43.5917|104.4295|m
LTI|Altai Airport|Altai|46.3762|96.221|m
MXV|Murun Airport|Mörön|49.6632|100.0953|m
UBN|Chinggis Khaan International Airport|Ulan Bator|47.6469|106.82|l|3300|ULN, Ulaanbaatar, Улаанбаатар
UGA|Bulgan Airport|Bulgan|48.855|103.476|m`,
  'MO Asia/Macau': `
MFM|Macau International Airport|Macau|22.1486|113.5915|l|3200|Macao, 澳門`,
  'MP Pacific/Saipan': `
ROP|Rota Airport|Rota Island|14.1716|145.2441|m
SPN|Saipan International Airport|Saipan|15.1222|145.7233|m`,
  'MQ America/Martinique': `
FDF|Martinique Aime Cesaire International Airport|Fort-de-France|14.5906|-61.0057|l`,
  'MR Africa/Nouakchott': `
NDB|Nouadhibou Airport|Nouadhibou|20.9342|-17.0283|m
NKC|Nouakchott–Oumtounsy International Airport|Nouakchott|18.2984|-15.9739|l|3500
OUZ|Zouerate Airport|Zouérat|22.7564|-12.4836|s`,
  'MS America/Montserrat': `
MNI|John A. Osborne Airport|Montserrat|16.7914|-62.1933|m`,
  'MT Europe/Malta': `
MLA|Malta International Airport|Valletta|35.8407|14.4835|l|3800`,
  'MU Indian/Mauritius': `
MRU|Sir Seewoosagur Ramgoolam International Airport|Mauritius|-20.4302|57.6836|l|3200
RRG|Rodrigues Island Airport|Rodrigues Island|-19.7577|63.361|m`,
  'MV Indian/Maldives': `
DRV|Dharavandhoo AIrport|Dharavandhoo|5.1561|73.1303|s
GAN|Gan International Airport|Gan Island|-0.69|73.1565|m
GKK|Kooddoo Island Airport|Kooddoo Atoll|0.7308|73.433|s
HAQ|Hanimaadhoo Airport|Hanimaadhoo|6.7484|73.1684|m
KDM|Kaadedhdhoo Airport|Kaadedhdhoo Island|0.488|72.9956|m
KDO|Kadhdhoo Airport|Kadhdhoo Island|1.8583|73.5198|m
MLE|Velana International Airport|Male|4.1972|73.531|l|3300|Maldives
NMF|Maafaru International Airport|Maafaru Island|5.8169|73.4673|m
VAM|Villa International Airport Maamigili|Maamingili Island|3.4706|72.8358|m`,
  'MW Africa/Blantyre': `
BLZ|Chileka International Airport|Blantyre|-15.6747|34.9708|m
LLW|Kamuzu International Airport|Lilongwe|-13.7894|33.781|m`,
  'MX America/Cancun': `
CTM|Chetumal Airport|Chetumal|18.5047|-88.3268|m
CUN|Cancun International Airport|Cancún|21.0397|-86.8747|l|3400
CZM|Cozumel Airport|Cozumel|20.5148|-86.9283|l
TQO|Felipe Carrillo Puerto International Airport|Tulum|20.1667|-87.6667|m`,
  'MX America/Ciudad_Juarez': `
CJS|Abraham Gonzalez International Airport|Ciudad Juárez|31.6359|-106.4361|m`,
  'MX America/Hermosillo': `
CEN|Ciudad Obregon Airport|Ciudad Obregón|27.3919|-109.8392|m
GYM|Gen Jose Maria Yanez International Airport|Heroica Guaymas|27.9697|-110.9219|m
HMO|General Ignacio Pesqueira García International Airport|Hermosillo|29.0934|-111.0525|l
PPE|Puerto Penasco Airport|Puerto Peñasco|31.3526|-113.5194|s`,
  'MX America/Matamoros': `
MAM|Matamoros Airport|Heroica Matamoros|25.7703|-97.5236|m
NLD|Quetzalcoatl International Airport|Nuevo Laredo|27.4438|-99.5704|m
PDS|Piedras Negras International Airport|Piedras Negras|28.6289|-100.536|m
REX|Gen Lucio Blanco International Airport|Reynosa|26.0112|-98.2276|m`,
  'MX America/Mazatlan': `
CSW|Cabo San Lucas International Airport|Colorado do Oeste|22.9491|-109.9395|m
CUA|Ciudad Constitucion Airport|Ciudad Constitución|25.0504|-111.6128|m
CUL|Culiacan International Airport|Culiacán|24.7664|-107.4696|m
CUU|Gen Fierro Villalobos International Airport|Chihuahua|28.704|-105.9695|m
LAP|Leon Airport|La Paz|24.0761|-110.3678|m
LMM|Los Mochis International Airport|Los Mochis|25.6852|-109.0805|m
LTO|Loreto Airport|Loreto|25.9833|-111.35|m
MZT|Mazatlan International Airport|Mazatlán|23.1613|-106.265|l
SJD|Los Cabos International Airport|San José del Cabo|23.1518|-109.721|l|3100
TPQ|Tepic Airport|Tepic|21.4195|-104.8425|m`,
  'MX America/Merida': `
CME|Ciudad del Carmen International Airport|Ciudad del Carmen|18.651|-91.8027|m
CPE|Campeche International Airport|Campeche|19.8168|-90.5003|m
MID|Manuel Crescencio Rejon International Airport|Mérida|20.9301|-89.6465|l|3200`,
  'MX America/Mexico_City': `
ACA|Acapulco International Airport|Acapulco de Juárez|16.7553|-99.7485|l|3200
AGU|International Airport of Aguascalientes|Aguascalientes|21.7014|-102.3137|m
BJX|Guanajuato International Airport|León de los Aldama|20.9934|-101.481|l|3300
CLQ|Colima Airport|Colima|19.277|-103.5775|m
GDL|Don Miguel Hidal Y Costilla International Airport|Guadalajara|20.5225|-103.3097|l|3600
HUX|Bahias De Huatulco International Airport|Santa María Huatulco|15.7753|-96.2626|m
IZT|Ixtepec Airport|Ixtepec|16.4493|-95.0937|m
LZC|Lazaro Cardenas Airport|Ciudad Lázaro Cárdenas|18|-102.2167|m
MEX|Mexico City International Airport|Mexico City|19.4362|-99.0722|l|3700|CDMX, Ciudad de México, Benito Juárez
MLM|Morelia International Airport|Morelia|19.8435|-101.0269|m
MTT|Minatitlan Airport|Minatitlán|18.1034|-94.5807|m
NLU|Felipe Ángeles International Airport|Mexico City|19.7446|-99.0152|l|4400|CDMX, Ciudad de México
OAX|Oaxaca International Airport|Oaxaca|17.0009|-96.7216|m
PAZ|El Tajin National Airport|Poza Rica de Hidalgo|20.6002|-97.4605|m
PBC|Hermanos Serdan International Airport|Puebla|19.1581|-98.3714|m
PVR|Gustavo Diaz Ordaz International Airport|Puerto Vallarta|20.6801|-105.254|l|3100
PXM|Puerto Escondido Airport|Puerto Escondido|15.8769|-97.0891|m
QRO|Queretaro Intercontinental Airport|Santiago de Querétaro|20.6174|-100.1857|m
SLP|San Luis Potosi Airport|San Luis Potosí|22.2555|-100.9368|m
TAM|Tampico International Airport|Tampico|22.2891|-97.8702|m
TAP|Tapachula International Airport|Tapachula|14.7943|-92.3701|m
TGZ|Angel Albino Corzo International Airport|Tuxtla|16.5636|-93.0225|m
TLC|Toluca International Airport|Mexico City|19.3371|-99.566|l|3700
UPN|Licenciado y General Ignacio Lopez Rayon Airport|Uruapan|19.4023|-102.038|m
VER|Veracruz International Airport|Veracruz|19.1423|-96.1832|m
VSA|Carlos Rovirosa Perez International Airport|Villahermosa|17.9924|-92.819|m
ZCL|La Calera Airport|Zacatecas|22.8971|-102.687|m
ZIH|Ixtapa/Zihuatanejo Internacional Airport|Ixtapa-Zihuatanejo|17.6068|-101.4641|m
ZLO|Manzanillo Airport|Manzanillo|19.1447|-104.559|m`,
  'MX America/Monterrey': `
CVM|Ciudad Victoria Airport|Ciudad Victoria|23.7034|-98.9565|m
DGO|Durango International Airport|Victoria de Durango|24.1242|-104.528|l
MTY|Monterrey International Airport|Monterrey|25.777|-100.104|l|3100
SLW|Plan de Guadalupe International Airport|Saltillo|25.5433|-100.9283|m
TRC|Torreon International Airport|Torreón|25.5631|-103.3987|m`,
  'MX America/Tijuana': `
GUB|Guerrero Negro Airport|Guerrero Negro|28.026|-114.0239|s
MXL|Mexicali Airport|Mexicali|32.6282|-115.2482|m
TIJ|Tijuana International Airport|Tijuana|32.541|-116.9705|l`,
  'MY Asia/Kuala_Lumpur': `
AOR|Sultan Abdul Halim Airport|Alor Setar|6.1912|100.3966|m
BBN|Bario Airport|Bario|3.7346|115.4785|m
BKI|Kota Kinabalu International Airport|Kota Kinabalu|5.9339|116.0498|l|3400
BKM|Bakelalan Airport|Ba Kelalan|3.9667|115.6167|s
BTU|Bintulu Airport|Bintulu|3.1235|113.0231|m
IPH|Ipoh Airport|Ipoh|4.5669|101.0958|m
JHB|Senai International Airport|Johor Bahru|1.6367|103.668|m
KBR|Sultan Ismail Petra Airport|Kota Bharu|6.1706|102.2909|m
KCH|Kuching International Airport|Kuching|1.4873|110.3527|m
KUA|Sultan Haji Ahmad Shah Airport|Kuantan|3.7808|103.2152|m
KUD|Kudat Airport|Kudat|6.925|116.8342|s
KUL|Kuala Lumpur International Airport|Kuala Lumpur|2.7433|101.7004|l|5400|KL, KLIA
LBP|Long Banga Airfield|Long Banga|3.2|115.4|m
LBU|Labuan Airport|Labuan|5.2944|115.2492|m
LDU|Lahad Datu Airport|Lahad Datu|5.0353|118.3261|m
LGK|Langkawi International Airport|Kuah|6.3297|99.7287|m
LGL|Long Lellang Airport|Long Lellang|3.421|115.154|m
LMN|Limbang Airport|Limbang|4.8083|115.01|m
LWY|Lawas Airport|Lawas|4.8466|115.407|s
MKM|Mukah Airport|Mukah|2.9069|112.0797|m
MUR|Marudi Airport|Marudi|4.1833|114.3167|m
MYY|Miri Airport|Miri|4.3253|113.9831|m
MZV|Mulu Airport|Gunung Mulu National Park|4.0483|114.805|m
ODN|Long Seridan Airport|Long Seridan|3.967|115.05|s
PEN|Penang International Airport|George Town|5.2971|100.277|l|3200
SBW|Sibu Airport|Sibu|2.255|111.9866|m
SDK|Sandakan Airport|Sandakan|5.8969|118.0618|m
SZB|Sultan Abdul Aziz Shah Airport|Kuala Lumpur|3.1306|101.5581|m
TGG|Sultan Mahmud Airport|Kuala Terengganu|5.38|103.1044|m
TOD|Tioman Airport|Pulau Tioman|2.818|104.1598|m
TWU|Tawau Airport|Tawau|4.3131|118.1215|m`,
  'MZ Africa/Maputo': `
APL|Nampula Airport|Nampula|-15.1109|39.2871|m
BEW|Beira International Airport|Beira|-19.7988|34.9019|m
INH|Inhambane Airport|Inhambane|-23.8744|35.4083|m
MPM|Maputo International Airport|Maputo|-25.9104|32.5789|l|3400
POL|Pemba Airport|Pemba|-12.9883|40.5225|m
TET|Matundo Airport|Tete|-16.1033|33.6389|m
UEL|Quelimane Airport|Quelimane|-17.8577|36.8715|m
VNX|Vilanculos Airport|Vilankulo|-22.0172|35.3127|m
VPY|Chimoio Airport|Chimoio|-19.1489|33.4269|m
VXC|Lichinga Airport|Lichinga|-13.274|35.2663|m`,
  'NA Africa/Windhoek': `
ERS|Eros Airport|Windhoek|-22.6052|17.079|m
LUD|Luderitz Airport|Lüderitz|-26.6864|15.2439|m
MPA|Mpacha Airport|Katima Mulilo|-17.6345|24.1766|m
NDU|Rundu Airport|Rundu|-17.9558|19.7235|m
OMD|Oranjemund Airport|Oranjemund|-28.5833|16.45|m
OND|Andimba Toivo ya Toivo Airport|Ondangwa|-17.8775|15.9523|m
WDH|Hosea Kutako International Airport|Windhoek|-22.4806|17.4694|l|3800
WVB|Walvis Bay International Airport|Walvis Bay|-22.9794|14.6471|m`,
  'NC Pacific/Noumea': `
BMY|Belep Island Airport|Wala|-19.7205|163.6605|m
GEA|Noumea Magenta Airport|Nouméa|-22.2583|166.473|l
ILP|Ile Des Pins Airport|Île des Pins|-22.5897|167.4475|m
KNQ|Kone Airport|Koné|-21.0533|164.8378|m
KOC|Koumac Airport|Koumac|-20.5463|164.256|m
LIF|Lifou Airport|Lifou Island|-20.7748|167.24|m
MEE|Mare Airport|La Roche|-21.4823|168.0361|m
NOU|Tontouta Airport|Nouméa|-22.0164|166.2161|m
TGJ|Tiga Airport|Île Tiga|-21.0984|167.8029|m
TOU|Touho Airport|Touho|-20.79|165.2595|m
UVE|Ouvea Airport|Ouvéa|-20.6424|166.572|m`,
  'NE Africa/Niamey': `
AJY|Manu Dayak International Airport|Agadez|16.9642|7.9931|m
NIM|Diori Hamani International Airport|Niamey|13.4824|2.187|l|3500
ZND|Zinder Airport|Zinder|13.7794|8.9831|m`,
  'NF Pacific/Norfolk': `
NLK|Norfolk Island Airport|Norfolk Island|-29.0425|167.9394|m`,
  'NG Africa/Lagos': `
ABB|Asaba International Airport|Asaba|6.2031|6.6672|m
ABV|Nnamdi Azikiwe International Airport|Abuja|9.0068|7.2632|l|3400
AKR|Akure Airport|Akure|7.2503|5.3002|m
BCU|Bauchi Airport|Bauchi|10.4828|9.744|m
BNI|Benin City Airport|Benin City|6.3169|5.6039|m
CBQ|Calabar Airport|Calabar|4.9689|8.3474|m
ENU|Enugu Airport|Enugu|6.472|7.5677|m
GMO|Gombe Lawanti International Airport|Gombe|10.2981|10.8989|m
IBA|Ibadan Airport|Ibadan|7.3602|3.9764|m
ILR|Ilorin International Airport|Ilorin|8.4361|4.4936|m
JOS|Jos Airport|Jos|9.6398|8.8691|m
KAD|Kaduna Airport|Kaduna|10.6959|7.3201|m
KAN|Mallam Aminu Kano International Airport|Kano|12.0455|8.5223|m
LOS|Murtala Muhammed International Airport|Lagos|6.5747|3.3213|l|4200
MDI|Makurdi Airport|Makurdi|7.7039|8.6139|m
MIU|Maiduguri International Airport|Maiduguri|11.8555|13.0829|m
PHC|Port Harcourt International Airport|Port Harcourt|5.0065|6.9499|m
QOW|Sam Mbakwe International Airport|Owerri|5.4279|7.2017|m
QRW|Osubi Airstrip|Warri|5.5945|5.8193|m
QUO|Akwa Ibom Airport|Uyo|4.8765|8.0857|m
SKO|Sokoto Airport|Sokoto|12.9159|5.2069|m
YOL|Yola Airport|Yola|9.2577|12.4305|m`,
  'NI America/Managua': `
BEF|Bluefields Airport|Bluefields|11.9969|-83.7686|m
MGA|Augusto C Sandino International Airport|Managua|12.1448|-86.1713|m
PUZ|Puerto Cabezas Airport|Puerto Cabezas|14.0453|-83.3836|m`,
  'NL Europe/Amsterdam': `
AMS|Amsterdam Airport Schiphol|Amsterdam|52.3268|4.7446|l|6100
EIN|Eindhoven Airport|Eindhoven|51.4502|5.3745|l
GRQ|Groningen Airport Eelde|Groningen|53.1203|6.5756|m
LEY|Lelystad Airport|Lelystad|52.453|5.5142|m
MST|Maastricht Aachen Airport|Maastricht|50.9156|5.7688|m
RTM|Rotterdam The Hague Airport|Rotterdam|51.9575|4.4417|l||Den Haag`,
  'NO Europe/Oslo': `
AES|Vigra Alesund Airport|Ålesund|62.5596|6.1166|m
ALF|Alta Airport|Alta|69.9772|23.3558|m
ANX|Andenes Airport|Andenes|69.295|16.1238|m
BDU|Bardufoss Airport|Bardufoss|69.0561|18.54|m
BGO|Bergen Airport|Bergen|60.2933|5.2181|l
BJF|Batsfjord Airport|Båtsfjord|70.6|29.6667|m
BNN|Bronnoysund Airport, Bronnoy|Brønnøysund|65.4594|12.21|m
BOO|Bodo Airport|Bodø|67.2685|14.3567|l|3200
BVG|Berlevag Airport|Berlevåg|70.8713|29.0319|m
EVE|Harstad/Narvik Airport, Evenes|Harstad|68.49|16.6832|m
FDE|Bringeland Airport|Førde|61.3918|5.7621|s
FRO|Floro Airport|Florø|61.5853|5.024|m
HAA|Hasvik Airport|Hasvik|70.4863|22.1419|s
HAU|Haugesund Airport|Haugesund|59.3448|5.2159|m
HFT|Hammerfest Airport|Hammerfest|70.68|23.6759|m
HOV|Orsta–Volda Airport|Ørsta|62.1798|6.0788|m
HVG|Honningsvag Airport, Valan|Honningsvåg|71.0097|25.9838|m
KKN|Kirkenes Airport, Hoeybuktmoen|Kirkenes|69.7235|29.8912|m
KRS|Kristiansand Airport|Kristiansand|58.2025|8.0737|m
KSU|Kristiansund Airport, Kvernberget|Kristiansund|63.1134|7.826|m
LKL|Lakselv Airport|Lakselv|70.0678|24.9736|m
LKN|Leknes Airport|Leknes|68.1542|13.6149|m
MEH|Mehamn Airport|Mehamn|71.0333|27.8333|m
MJF|Kjaerstad Airport|Mosjøen|65.7844|13.2183|m
MOL|Molde Airport, Aro|Molde|62.7457|7.261|m
MQN|Mo i Rana Airport|Mo i Rana|66.3646|14.3027|m
OLA|Orland Airbase|Ørland|63.7|9.6167|m
OSL|Oslo Airport|Oslo|60.196|11.0997|l|3800|Gardermoen
OSY|Namsos Airport|Namsos|64.4727|11.57|s
RET|Rost Airport|Røst|67.5265|12.1016|s
RRS|Roros Airport|Røros|62.5792|11.3456|m
RVK|Rorvik Airport, Ryumsjoen|Rørvik|64.837|11.1431|m
SDN|Sandane Airport|Sandane|61.8302|6.1083|s
SKN|Stokmarknes Skagen Airport|Stokmarknes|68.5791|15.0329|m
SOG|Sogndal Airport|Sogndal|61.1581|7.137|s
SOJ|Sorkjosen Airport|Sørkjosen|69.7869|20.9595|m
SRP|Stord Airport|Stord|59.7919|5.3408|m
SSJ|Sandnessjoen Airport|Sandnessjøen|65.9599|12.4765|m
SVG|Stavanger Airport Sola|Stavanger|58.8821|5.6306|l
SVJ|Svolvaer Airport, Helle|Svolvær|68.245|14.6678|m
TOS|Tromso Airport|Tromsø|69.6831|18.9188|l
TRD|Trondheim Airport Vaernes|Trondheim|63.4577|10.9179|l
TRF|Torp Sandefjord Airport|Oslo|59.1863|10.2586|l
VAW|Vardo Airport|Vardø|70.3547|31.0456|m
VDS|Vadso Airport|Vadsø|70.065|29.8453|m`,
  'NP Asia/Kathmandu': `
BDP|Bhadrapur Airport|Bhadrapur|26.5708|88.0795|s
BHR|Bharatpur Airport|Bharatpur|27.6764|84.4325|s
BIR|Biratnagar Airport|Biratnagar|26.4834|87.2662|m
BWA|Gautam Buddha International Airport|Bairihawa|27.5042|83.42|m
DOP|Dolpa Airport|Dolpa|28.9857|82.8191|s
JKR|Janakpur Airport|Janakpur|26.7083|85.9239|m
JMO|Jomsom Airport|Jomsom|28.7814|83.7234|s
KEP|Nepalganj Airport|Nepalgunj|28.1036|81.667|m
KTM|Tribhuvan International Airport|Kathmandu|27.6966|85.3591|l|3100
LUA|Tenzing-Hillary Airport|Lukla|27.6876|86.7318|s
PHH|Pokhara International Airport|Pokhara|28.1874|84.0136|m
PKR|Pokhara International Airport|Pokhara|28.2008|83.9821|m
SIF|Simara Airport|Simarā|27.1636|84.9792|s
SKH|Surkhet Airport|Surkhet|28.586|81.636|m
TMI|Tumling Tar Airport||27.315|87.1933|s
TPJ|Taplejung Airport|Tāplejuṅ|27.3509|87.6953|m`,
  'NR Pacific/Nauru': `
INU|Nauru Island International Airport|Nauru Island|-0.5475|166.919|m`,
  'NU Pacific/Niue': `
IUE|Hanan Airport|Niue|-19.0833|-169.9333|m`,
  'NZ Pacific/Auckland': `
AKL|Auckland Airport|Auckland|-37.0119|174.786|l|3300|Tāmaki Makaurau
BHE|Woodbourne Airport|Blenheim|-41.5178|173.8711|m
CHC|Christchurch International Airport|Christchurch|-43.4863|172.535|l|3200
DUD|Dunedin International Airport|Dunedin|-45.9239|170.1991|m
GBZ|Great Barrier Aerodrome|Great Barrier Island|-36.24|175.4688|s
GIS|Gisborne Airport|Gisborne|-38.6619|177.9823|m
HKK|Hokitika Airport|Hokitika|-42.7149|170.9835|m
HLZ|Hamilton International Airport|Hamilton|-37.8662|175.336|m
IVC|Invercargill Airport|Invercargill|-46.4154|168.3217|m
KAT|Kaitaia Airport|Kaitaia|-35.0663|173.2854|m
KKE|Kerikeri Airport|Kerikeri|-35.2633|173.9124|m
NPE|Hawkes Bay Airport|Napier|-39.4667|176.8723|m
NPL|New Plymouth Airport|New Plymouth|-39.0101|174.1793|m
NSN|Nelson Airport|Nelson|-41.2991|173.2242|m
PCN|Picton Aerodrome|Picton|-41.3428|173.9596|s
PMR|Palmerston North Airport|Palmerston North|-40.3235|175.6213|m
PPQ|Kapiti Coast Airport|Paraparaumu|-40.9057|174.9909|m
ROT|Rotorua International Airport|Rotorua|-38.1098|176.3175|m
TIU|Timaru Airport|Timaru|-44.3034|171.2263|m
TRG|Tauranga City Airport|Tauranga|-37.6709|176.1977|m
TUO|Taupo Airport|Taupo|-38.7414|176.0823|m
WAG|Wanganui Airport|Whanganui|-39.9609|175.0244|m
WHK|Whakatane Airport|Whakatane|-37.9247|176.9175|m
WKA|Wanaka Airport|Wanaka|-44.7234|169.2442|m
WLG|Wellington International Airport|Wellington|-41.3261|174.8065|l
WRE|Whangarei Airport|Whangarei|-35.7674|174.364|m
WSZ|Westport Airport|Westport|-41.74|171.5786|m
ZQN|Queenstown Airport|Queenstown|-45.022|168.7391|m`,
  'NZ Pacific/Chatham': `
CHT|Chatham Islands / Tuuta Airport|Chatham Island|-43.8119|-176.465|m`,
  'OM Asia/Muscat': `
DQM|Duqm International Airport|Duqm|19.5|57.6428|l|3600
FAU|Fahud Airport|Fahud|22.3489|56.4891|s
KHS|Khasab Airport|Khasab|26.1639|56.2351|m
MCT|Muscat International Airport|Muscat|23.6002|58.2799|l|3900|مسقط
OHS|Sohar Airport|Sohar|24.4642|56.6283|s
OMM|Marmul Airport|Marmūl|18.1399|55.1817|s
SLL|Salalah International Airport|Şalālah|17.0452|54.0891|m`,
  'PA America/Panama': `
BLB|Panama Pacifico Airport|Balboa|8.914|-79.5981|s
BOC|Bocas Del Toro Airport|Bocas del Toro|9.34|-82.2519|m
CHX|Changuinola Airport|Changuinola|9.4588|-82.5152|m
CTD|Chitre Alonso Valderrama Airport|Chitré|7.9816|-80.4107|m
DAV|Enrique Malek Airport|David|8.3833|-82.4333|m
ONX|Colon Airport|Colón|9.3606|-79.8674|m
PAC|Marcos A. Gelabert International Airport|Panama City|8.971|-79.5556|m
PTY|Tocumen International Airport|Panama City|9.0706|-79.3838|l|4300|Ciudad de Panamá
RIH|Scarlett Martinez International Airport|Río Hato|8.3801|-80.1296|s`,
  'PE America/Lima': `
ANS|Andahuaylas Airport|Andahuaylas|-13.7064|-73.3504|s
AQP|Rodriguez Ballon International Airport|Arequipa|-16.3448|-71.568|m
AYP|Ayacucho Airport|Ayacucho|-13.1548|-74.2044|m
CHH|Chachapoyas Airport|Chachapoyas|-6.2018|-77.856|m
CHM|Chimbote Airport|Chimbote|-9.1506|-78.5311|m
CIX|J.A. Quinones Gonzalez Airport|Chiclayo|-6.7897|-79.8322|m
CJA|Cajamarca Airport|Cajamarca|-7.1392|-78.4894|m
CUZ|Alejandro Velasco Astete International Airport|Cusco|-13.5357|-71.9388|l|3200|Cuzco
HUU|Huanuco Airport|Huánuco|-9.8788|-76.2048|m
ILQ|Ilo Airport|Ilo|-17.6949|-71.3439|m
IQT|Coronel FAP Francisco Secada Vignetta International Airport|Iquitos|-3.7851|-73.3028|m
JAE|Shumba Airport|Jaén|-5.5944|-78.7736|m
JAU|Jauja Airport|Jauja|-11.7831|-75.4734|m
JUL|Juliaca Airport|Juliaca|-15.4671|-70.1582|m|3100
LIM|Jorge Chavez International Airport|Lima|-12.0217|-77.1204|l|3100
NZC|Maria Reiche Neuman Airport|Nazca|-14.8545|-74.9602|m
PCL|Capitan Rolden Airport|Pucallpa|-8.3845|-74.5747|m
PEM|Puerto Maldonado Airport|Puerto Maldonado|-12.6131|-69.2282|m
PIU|Cap. FAP Guillermo Concha Iberico International Airport|Piura|-5.2022|-80.6156|m
TBP|Capitan FAP Pedro Canga Rodriguez Airport|Tumbes|-3.5508|-80.384|m
TCQ|Tacna Airport|Tacna|-18.0532|-70.2759|m
TPP|Cad. FAP Guillermo del Castillo Paredes Airport|Tarapoto|-6.5122|-76.3696|m
TRU|Trujillo Airport|Trujillo|-8.0814|-79.1088|m
TYL|Captain FAP Victor Montes Arias Airport|Talara|-4.5754|-81.2545|m
YMS|Yurimaguas Airport|Yurimaguas|-5.8938|-76.1182|m`,
  'PF Pacific/Gambier': `
GMR|Gambier Island Airport|Totegegie|-23.084|-134.8876|m`,
  'PF Pacific/Marquesas': `
AUQ|Hiva Oa Airport|Atuona|-9.7686|-139.0099|m
NHV|Nuku Hiva Airport|Nuku Hiva Island|-8.7952|-140.2222|m
UAH|Ua Huka Airport|Ua Huka|-8.9333|-139.55|s
UAP|Ua Pou Airport|Ua Pou Island|-9.3435|-140.0813|s`,
  'PF Pacific/Tahiti': `
AAA|Anaa Airport|Anaa|-17.3556|-145.5091|m
AHE|Ahe|Ahé Atoll|-14.4281|-146.257|m
APK|Apataki Airport|Apataki|-15.5729|-146.4141|s
AXR|Arutua Airport|Arutua|-15.2483|-146.6165|m
BOB|Bora Bora Airport|Bora Bora|-16.4462|-151.7545|m
FAV|Fakarava Airport|Fakarava|-16.0535|-145.6522|m
FGU|Fangatau Airport|Fangatau Atoll|-15.82|-140.8875|m
FHZ|Fakahina Airport|Fakahina Atoll|-15.9909|-140.1645|s
HHZ|Hikueru|Hikueru|-17.5478|-142.6128|s
HOI|Hao Island Airport|Hao|-18.0749|-140.946|m
HUH|Huahine Airport|Huahine|-16.6897|-151.0283|m
KHZ|Kauehi Airport|Kauehi|-15.7812|-145.1241|s
KKR|Kaukura Atoll Airport|Kaukura|-15.6633|-146.8845|m
MAU|Maupiti Airport|Maupiti|-16.4274|-152.2424|m
MKP|Makemo Airport|Makemo|-16.5879|-143.6544|m
MOZ|Temae Airport|Moorea|-17.4904|-149.7641|m
MVT|Mataiva Airport|Mataiva|-14.8723|-148.7138|m
NAU|Napuka Island Airport|Napuka Atoll|-14.1768|-141.267|s
NIU|Niau Airport|Niau|-16.122|-146.3732|s
PKP|Puka Puka Airport|Atoll Pukapuka|-14.8095|-138.813|m
PPT|Tahiti Faa'a Airport|Papeete|-17.5538|-149.607|l|3300
RFP|Raiatea Airport|Uturoa|-16.725|-151.4667|m
RGI|Rangiroa Airport|Rangiroa|-14.9563|-147.6591|m
RMT|Rimatara Airport|Rimatara|-22.6388|-152.8052|s
RRR|Raroia Airport|Raroia|-16.0449|-142.4756|s
RUR|Rurutu Airport|Rurutu|-22.4338|-151.361|m
RVV|Raivavae Airport|Raivavae Island|-23.8852|-147.6615|m
TIH|Tikehau Atoll Airport|Tikehau|-15.1186|-148.2338|m
TJN|Takume Airport|Takume|-15.8506|-142.2669|m
TKP|Takapoto Airport|Takapoto|-14.7096|-145.246|m
TKV|Tatakoto Airport|Tatakoto Atoll|-17.3553|-138.445|s
TKX|Takaroa Airport|Takaroa Atoll|-14.4577|-145.0264|m
TUB|Tubuai Island Airport|Tubuaï|-23.3654|-149.5245|m
XMH|Manihi Airport|Manihi Atoll|-14.4376|-146.0708|m`,
  'PG Pacific/Bougainville': `
BUA|Buka Airport|Buka Island|-5.4224|154.6729|m
KIE|Aropa Airport|Kieta|-6.3042|155.7255|s`,
  'PG Pacific/Port_Moresby': `
CMU|Chimbu Airport|Kundiawa|-6.0206|144.9728|m
DAU|Daru Airport|Daru Island|-9.0835|143.2061|m
GKA|Goroka Airport|Goroka|-6.0752|145.3929|m
GUR|Gurney Airport|Gurney|-10.3108|150.3386|m
HGU|Mount Hagen Airport|Mount Hagen|-5.8288|144.2974|m
HKN|Hoskins Airport|Hoskins|-5.4569|150.403|m
KMA|Kerema Airport|Kerema|-7.9617|145.7715|m
KVG|Kavieng Airport|Kavieng|-2.5808|150.8065|m
LAE|Nadzab Airport|Lae|-6.5661|146.7282|m
LNV|Lihir Island Airport|Londolovit|-3.0432|152.6272|s
LSA|Losuia Airport|Losuia|-8.5058|151.081|s
MAG|Madang Airport|Madang|-5.2109|145.7878|m
MAS|Momote Airport|Manus Island|-2.0567|147.4244|m
MDU|Mendi Airport|Mendi|-6.1477|143.657|m
MIS|Misima Island Airport|Misima Island|-10.6892|152.838|s
MXH|Moro Airport|Moro|-6.3633|143.238|s
OPU|Balimo Airport|Balimo|-8.05|142.933|m
PNP|Girua Airport|Popondetta|-8.8075|148.3087|m
POM|Jacksons International Airport|Port Moresby|-9.4415|147.2205|l
RAB|Tokua Airport|Rabaul|-4.342|152.3765|m
TBG|Tabubil Airport|Tabubil|-5.2747|141.227|s
TFI|Tufi Airport|Tufi|-9.0777|149.3167|s
TIZ|Tari Airport|Tari|-5.845|142.948|s
UNG|Kiunga Airport|Kiunga|-6.1256|141.286|s
VAI|Vanimo Airport|Vanimo|-2.6873|141.299|m
VMU|Baimuru Airport|Baimuru|-7.4969|144.8199|m
WBM|Wapenamanda Airport|Wapenamanda|-5.6433|143.8955|m
WWK|Wewak Airport|Wewak|-3.58|143.6692|m`,
  'PH Asia/Manila': `
BAG|Loakan Airport|Baguio|16.3767|120.6178|m
BCD|Bacolod-Silay International Airport|Bacolod City|10.7766|123.0127|m
BSO|Basco Airport|Basco|20.4531|121.9778|m
BXU|Butuan Airport|Butuan|8.948|125.4812|m
CBO|Awang Airport|Cotabato|7.1614|124.2146|m
CEB|Mactan-Cebu International Airport|Cebu City|10.3076|123.9794|l|3200
CGM|Camiguin Airport|Mambajao|9.2536|124.7069|m
CGY|Laguindingan Airport|Lumbia Airport|8.6125|124.4572|m
CRK|Clark International Airport|Mabalacat City|15.1879|120.5635|m
CRM|Catarman National Airport|Catarman|12.5024|124.6355|m
CYP|Calbayog Airport|Calbayog City|12.0758|124.5431|m
CYZ|Cauayan Airport|Cauayan|16.93|121.7558|m
DGT|Dumaguete Airport|Dumaguete|9.3325|123.296|m
DPL|Dipolog Airport|Dipolog|8.6013|123.3345|m
DRP|Bicol International Airport|Daraga|13.1122|123.6772|m
DVO|Francisco Bangoy Intl Airport|Davao|7.1255|125.6455|l|3100
ENI|El Nido Airport|El Nido|11.2035|119.414|s
GES|General Santos International Airport|General Santos|6.0578|125.0958|m
IAO|Sayak Airport|Del Carmen|9.8589|126.0139|s
ILO|Iloilo International Airport|Iloilo|10.8328|122.4933|m
JOL|Jolo Airport|Jolo|6.0536|121.0065|m
KLO|Kalibo International Airport|Kalibo|11.6794|122.3765|m
LAO|Laoag Airport|Laoag|18.1824|120.5341|m
MBT|Masbate Airport|Masbate|12.3694|123.6295|m
MNL|Ninoy Aquino International Airport|Manila|14.5098|121.0128|l|3500
MPH|Boracay Airport|Caticlan|11.9253|121.9521|m
OZC|Labo Airport|Ozamiz City|8.182|123.8454|m
PAG|Pagadian Airport|Pagadian|7.8267|123.4575|m
PPS|Puerto Princesa International Airport|Puerto Princesa|9.7402|118.7567|m
RXS|Roxas City Airport|Roxas City|11.6007|122.7488|m
SFS|Subic Bay International Airport|Subic Bay Freeport Zone|14.7944|120.2715|m
SJI|San Jose Airport|San Jose|12.3608|121.0456|m
SUG|Surigao Airport|Surigao|9.7589|125.4792|m
SWL|San Vicente|San Vicente|10.525|119.2739|s
TAC|D. Z. Romualdez Airport|Tacloban|11.2268|125.0259|m
TAG|Bohol–Panglao International Airport|Tagbilaran City|9.5667|123.775|m
TBH|Tugdan Airport|Tablas Island|12.3158|122.082|m
TDG|Tandag Airport|Tandag|9.0721|126.1712|m
TUG|Tuguegarao Airport|Tuguegarao|17.6411|121.7317|m
TWT|Sanga Sanga Airport|Bongao|5.0443|119.741|m
USU|Busuanga Airport|Busuanga|12.1198|120.0987|m
VRC|Virac Airport|Virac|13.5796|124.2119|m
WNP|Naga Airport|Naga|13.5872|123.27|m
ZAM|Zamboanga International Airport|Zamboanga|6.9193|122.0623|m`,
  'PK Asia/Karachi': `
BHV|Bahawalpur Airport|Bahawalpur|29.3481|71.718|m
CJL|Chitral Airport|Chitral|35.8861|71.7944|m
DEA|Dera Ghazi Khan Airport|Dera Ghazi Khan|29.9611|70.4884|m
GIL|Gilgit Airport|Gilgit|35.9197|74.3322|m
GWD|Gwadar International Airport|Gwadar|25.2306|62.3389|m
ISB|Islamabad International Airport|Islamabad|33.5487|72.8256|l|3400|Rawalpindi
KDU|Skardu Airport|Skardu|35.333|75.5386|m
KHI|Jinnah International Airport|Karachi|24.9064|67.1603|l|3500
LHE|Allama Iqbal International Airport|Lahore|31.5216|74.4046|l|3200
LYP|Faisalabad Airport|Faisalabad|31.363|72.9876|m
MJD|Mohenjo Daro Airport|Moenjodaro|27.3364|68.1417|m
MUX|Multan Airport|Multan|30.1995|71.415|m
PEW|Bacha Khan International Airport|Peshawar|33.9891|71.5193|m
PZH|Zhob Airport|Zhob|31.3582|69.4639|m
RYK|Rahim Yar Khan Airport|Rahim Yar Khan|28.3839|70.2796|m
SDT|Saidu Sharif Airport||34.8135|72.3528|m
SKT|Sialkot Airport|Sialkot|32.5356|74.3639|m
SKZ|Sukkur Airport|Sukkur|27.7234|68.7958|m
TUK|Turbat Airport|Turbat|25.9864|63.0302|m
UET|Quetta Airport|Quetta|30.2515|66.9379|m
WNS|Nawabshah Airport|Nawabshah|26.2194|68.3922|m`,
  'PL Europe/Warsaw': `
BZG|Bydgoszcz Ignacy Jan Paderewski Airport|Bydgoszcz|53.0967|17.9786|m
GDN|Gdansk Lech Walesa Airport|Gdańsk|54.3762|18.4718|l
IEG|Zielona Gora-Babimost Airport|Zielona Góra|52.1385|15.7986|m
KRK|John Paul II Kraków-Balice International Airport|Kraków|50.0778|19.7855|l||Cracow
KTW|Katowice Airport|Katowice|50.4761|19.0821|l|3100
LCJ|Lodz Wladyslaw Reymont Airport|Łódź|51.7219|19.3983|m
LUZ|Lublin Airport|Lublin|51.2401|22.7135|m
POZ|Poznan–Lawica Airport|Poznań|52.4216|16.8236|l
RDO|Warsaw Radom Airport|Radom|51.3892|21.2136|m
RZE|Rzeszow International Airport|Rzeszów|50.1152|22.0313|m
SZY|Olsztyn-Mazury Airport|Szymany|53.4819|20.9377|m
SZZ|Solidarity Szczecin–Goleniow Airport|Szczecin|53.5847|14.9022|m
WAW|Warsaw Chopin Airport|Warsaw|52.164|20.9687|l|3400|Warszawa
WMI|Warsaw-Modlin Airport|Nowy Dwór Mazowiecki|52.4511|20.6517|m
WRO|Wroclaw Airport|Wrocław|51.1039|16.8819|l`,
  'PM America/Miquelon': `
FSP|Saint Pierre Airport|Saint-Pierre|46.7627|-56.1756|m
MQC|Miquelon Airport|Miquelon|47.0955|-56.3802|m`,
  'PR America/Puerto_Rico': `
BQN|Rafael Hernández International Airport|Aguadilla|18.4953|-67.1341|m
CPX|Benjamin Rivera Noriega Airport|Culebra|18.3121|-65.3017|m
MAZ|Eugenio M. De Hostos Airport|Mayagüez|18.2578|-67.1489|m
NRR|Jose Aponte de la Torre Airport|Ceiba|18.25|-65.6389|m
PSE|Mercedita Airport|Ponce|18.0107|-66.5635|m
SIG|Fernando Luis Ribas Dominicci Airport|San Juan|18.456|-66.0993|m
SJU|Luis Munoz Marin International Airport|San Juan|18.4415|-66.001|l|3200
VQS|Antonio Rivera Rodriguez Airport|Vieques Island|18.1341|-65.488|m`,
  'PT Atlantic/Azores': `
CVU|Corvo Island (Azores) Airport|Vila do Corvo|39.6715|-31.1136|s
FLW|Flores Island Airport|Santa Cruz das Flores|39.4554|-31.1314|m
GRW|Graciosa Island Airport|Ilha Graciosa|39.091|-28.028|m
HOR|Horta Airport|Horta|38.52|-28.7172|m
PDL|Joao Paulo II Airport|Ponta Delgada|37.742|-25.6977|l
PIX|Pico Island Airport|Ilha do Pico|38.5528|-28.4428|m
SJZ|Sao Jorge Island Airport|Ilha de São Jorge|38.6646|-28.1684|m
SMA|Vila Do Porto Airport|Santa Maria Island|36.9714|-25.1706|m
TER|Lajes Field|Terceira Island|38.7644|-27.0935|m`,
  'PT Atlantic/Madeira': `
FNC|Madeira Airport|Funchal|32.6979|-16.7744|l
PXO|Porto Santo Airport|Ilha de Porto Santo|33.07|-16.345|m`,
  'PT Europe/Lisbon': `
BGC|Braganca Airport|Bragança|41.8562|-6.7061|m
CAT|Cascais Municipal Aerodrome|Tires|38.7256|-9.3553|m
FAO|Faro Airport|Faro|37.0153|-7.9723|l
LIS|Lisbon Portela Airport|Lisbon|38.7815|-9.1358|l|3500|Lisboa
OPO|Porto Airport|Porto|41.2479|-8.6812|l|3300|Oporto
PRM|Portimao Airport|Portimão|37.1477|-8.5814|m
VRL|Vila Real Airport|Vila Real|41.2759|-7.7193|m
VSE|Viseu Airport|Viseu|40.7227|-7.8892|m`,
  'PW Pacific/Palau': `
ROR|Airai Airport|Koror|7.3677|134.544|m`,
  'PY America/Asuncion': `
AGT|Alejo Garcia Airport|Ciudad del Este|-25.4555|-54.8436|l|3200
ASU|Silvio Pettirossi International Airport|Asunción|-25.2399|-57.5191|l|3200`,
  'QA Asia/Qatar': `
DOH|Hamad International Airport|Doha|25.2732|51.6083|l|4300|الدوحة`,
  'RE Indian/Reunion': `
RUN|Reunion Roland Garros Airport|Saint-Denis|-20.8881|55.5195|l|3200
ZSE|St. Pierre de la Reunion Airport|Saint-Pierre|-21.3209|55.4269|m`,
  'RO Europe/Bucharest': `
ARW|Arad International Airport|Arad|46.1765|21.262|m
BAY|Baia Mare Airport|Baia Mare|47.6603|23.467|m
BBU|Bucharest Baneasa-Aurel Vlaicu International Airport|Bucharest|44.5032|26.1022|m
BCM|Bacau Airport|Bacău|46.5219|26.9102|m
CLJ|Avram Iancu Cluj International Airport|Cluj-Napoca|46.7821|23.687|m
CND|Kogalniceanu Airport|Mihail Kogălniceanu|44.3621|28.4885|m
CRA|Craiova Airport|Craiova|44.3189|23.8864|m
GHV|Brașov-Ghimbav International Airport|Braşov|45.7017|25.52|m
IAS|Iasi Airport|Iaşi|47.177|27.617|m
OMR|Oradea Airport|Oradea|47.0275|21.9031|m
OTP|Bucharest Henri Coanda International Airport|Bucharest|44.5722|26.1022|l|3800|BUH, București, Otopeni
SBZ|Sibiu Airport|Sibiu|45.7898|24.0935|m
SCV|Suceava Airport|Suceava|47.6858|26.3517|m
SUJ|Satu Mare International Airport|Satu Mare|47.7061|22.8834|m
TGM|Targu Mures Airport|Târgu Mureş|46.4678|24.4125|m
TSR|Timisoara Traian Vuia International Airport|Timişoara|45.8098|21.3379|m`,
  'RS Europe/Belgrade': `
BEG|Belgrad Nikola Tesla Airport|Belgrade|44.8174|20.3092|l|3300|Beograd, Београд
INI|Nis Constantine the Great Airport|Niš|43.3372|21.8655|m
KVO|Morava Airport|Kraljevo|43.8186|20.5853|m`,
  'RU Africa/Lusaka': `
ZKP|Zyryanka Airport|Zyryanka|-12.5728|27.8943|m`,
  'RU Asia/Anadyr': `
DYR|Anadyr Airport|Anadyr|64.7333|177.75|m
KPW|Keperveyem Airport|Keperveyem|67.8469|166.1389|m
PWE|Pevek Airport|Pevek|69.7833|170.6|m`,
  'RU Asia/Barnaul': `
BAX|Barnaul Airport|Barnaul|53.3611|83.5476|m
RGK|Gorno-Altaysk Airport|Gorno-Altaysk|51.9692|85.8364|m`,
  'RU Asia/Irkutsk': `
BTK|Bratsk Airport|Bratsk|56.3706|101.6985|m
IKT|Irkutsk International Airport|Irkutsk|52.268|104.3915|l|3100
ODO|Bodaybo Airport|Bodaybo|57.8664|114.2425|s
UKX|Ust-Kut Airport|Ust’-Kut|56.85|105.7333|m
UUD|Ulan-Ude Airport|Ulan-Ude|51.8098|107.441|m`,
  'RU Asia/Kamchatka': `
PKC|Petropavlovsk-Kamchatsky Airport|Yelizovo|53.1701|158.454|m`,
  'RU Asia/Krasnoyarsk': `
ABA|Abakan Airport|Abakan|53.74|91.3851|m
EIE|Eniseysk Airport|Yeniseysk|58.4667|92.1167|m
HTG|Hatanga Airport|Khatanga|71.9757|102.4777|m
IAA|Igarka Airport|Igarka|67.4333|86.6333|m
KJA|Krasnoyarsk International Airport|Krasnoyarsk|56.173|92.4933|l|3400
KYZ|Kyzyl Airport|Kyzyl|51.6731|94.4082|m
NSK|Noril'sk Airport|Alykel|69.3087|87.3278|m
THX|Turukhansk Airport|Turukhansk|65.7972|87.9353|s`,
  'RU Asia/Magadan': `
CKH|Chokurdah Airport|Chokurdakh|70.6231|147.902|m
CYX|Cherskiy Airport|Cherskiy|68.7406|161.338|m
GDX|Magadan Airport|Magadan|59.9167|150.7167|m
SEK|Srednekolymsk Airport|Srednekolymsk|67.4792|153.735|m`,
  'RU Asia/Novokuznetsk': `
KEJ|Kemerovo Airport|Kemerovo|55.2701|86.1072|m
NOZ|Novokuznetsk Airport|Spichenkovo|53.812|86.8784|m`,
  'RU Asia/Novosibirsk': `
OVB|Novosibirsk International Airport (Tolmachevo)|Novosibirsk|55.0326|82.6359|l|4900|Новосибирск`,
  'RU Asia/Omsk': `
OMS|Omsk Airport|Omsk|54.9575|73.3167|m`,
  'RU Asia/Sakhalin': `
ITU|Iturup Airport|Iturup Island|45.2591|147.954|s
NGK|Nogliki Airport|Nogliki|51.8|143.167|s
UUS|Yuzhno-Sakhalinsk Airport|Yuzhno-Sakhalinsk|46.8853|142.7216|m`,
  'RU Asia/Srednekolymsk': `
MQJ|Moma Airport|Khonuu|66.4558|143.2531|m`,
  'RU Asia/Tomsk': `
TOF|Tomsk Airport|Tomsk|56.388|85.2099|m`,
  'RU Asia/Vladivostok': `
BQJ|Batagay Airport|Batagay|67.6489|134.695|s
DEE|Mendeleyevo Airport|Yuzhno-Kurilsk|43.9584|145.683|s
DHG|Dalnegorsk Airport|Dalnegorsk|44.5588|135.49|m
DLR|Dalnerechensk Airport|Dalnerechensk|45.8783|133.7363|m
DPT|Deputatskiy Airport|Deputatsky|69.3926|139.8954|s
EKS|Shakhtyorsk Airport|Shakhtërsk|49.1896|142.0855|s
KHV|Khabarovsk Airport|Khabarovsk|48.5289|135.1895|m
KXK|Khurba Airport|Komsomolsk-on-Amur|50.4031|136.9336|m
NLI|Nikolayevsk-na-Amure Airport|Nikolayevsk-on-Amure|53.1542|140.6511|m
OHO|Okhotsk Airport|Okhotsk|59.4137|143.0644|m
TLY|Plastun Airport|Plastun|44.8147|136.2893|s
UKG|Ust-Kuyga Airport|Ust-Kuyga|70.011|135.645|s
USR|Ust-Nera Airport|Ust-Nera|64.5494|143.1108|m
VVO|Vladivostok International Airport|Vladivostok|43.3991|132.1555|l`,
  'RU Asia/Yakutsk': `
BQS|Ignatievo Airport|Blagoveshchensk|50.4254|127.4125|m
HTA|Chita Airport|Chita|52.0333|113.3|m
IKS|Tiksi Airport|Tiksi|71.7|128.9|m
MJZ|Mirnyj Airport|Mirny|62.5333|114.0333|m
NER|Chulman Neryungri Airport|Chul’man|56.9139|124.9135|m
OLZ|Olyokminsk Airport|Olyokminsk|60.3992|120.4642|m
PYJ|Polyarnyj Airport|Udachny|66.4004|112.0305|m
SUK|Sakkyryr Airport|Batagay-Alyta|67.7919|130.3908|s
SUY|Suntar Airport|Suntar|62.1847|117.6361|s
SYS|Saskylakh Airport|Saskylakh|71.9289|114.0822|m
TLK|Talakan Airport|Talakan|59.8817|111.0455|s
ULK|Lensk Airport|Lensk|60.7225|114.8315|m
UMS|Ust-Maya Airport|Ust-Maya|60.3568|134.4367|s
VHV|Verkhnevilyuysk Airport|Verkhnevilyuysk|63.4592|120.2764|s
VYI|Vilyuysk Airport|Vilyuysk|63.7561|121.6942|m
YKS|Yakutsk International Airport|Yakutsk|62.0941|129.7765|m
ZIX|Zhigansk Airport|Zhigansk|66.7967|123.3614|m`,
  'RU Asia/Yekaterinburg': `
BVJ|Bovanenkovo Airport|Bovanenkovo|70.3153|68.3336|m
CEK|Chelyabinsk International Airport|Chelyabinsk|55.3058|61.5033|m
EYK|Beloyarsky Airport|Beloyarskiy|63.6967|66.7012|m
HMA|Khanty-Mansiysk Airport|Khanty-Mansiysk|61.0261|69.0971|m
KGP|Kogalym International Airport|Kogalym|62.1958|74.5336|m
KRO|Kurgan Airport|Kurgan|55.4742|65.4132|m
MQF|Magnitogorsk Airport|Magnitogorsk|53.3931|58.7557|m
NFG|Nefteyugansk Airport|Nefteyugansk|61.1083|72.65|m
NJC|Nizhnevartovsk Airport|Nizhnevartovsk|60.9476|76.4914|m
NOJ|Noyabrsk Airport|Noyabrsk|63.1839|75.269|m
NUX|Novy Urengoy Airport|Novyy Urengoy|66.0734|76.5228|m
NYA|Nyagan Airport|Nyagan|62.1105|65.6138|m
NYM|Nadym Airport|Nadym|65.4833|72.7167|m
OSW|Orsk Airport|Orsk|51.0721|58.5958|m
OVS|Sovetsky Airport|Sovetskiy|61.3321|63.6019|m
PEE|Perm International Airport|Perm|57.92|56.0192|m
REN|Orenburg Airport|Orenburg|51.791|55.4567|m
RMZ|Tobolsk Remezov Airport|Tobolsk|58.0583|68.3486|m
SBT|Sabetta International Airport|Sabetta|71.2171|72.0496|m
SGC|Surgut International Airport|Surgut|61.3399|73.4095|m
SLY|Salekhard Airport|Salekhard|66.5904|66.5915|m
SVX|Koltsovo Airport|Yekaterinburg|56.7415|60.8037|l|3100|Ekaterinburg, Sverdlovsk, Екатеринбург
TJM|Roshchino International Airport|Tyumen|57.1709|65.3182|m|3300
UFA|Ufa International Airport|Ufa|54.5624|55.8757|l|3600
URJ|Uraj Airport|Uray|60.1033|64.8267|m`,
  'RU Europe/Kaliningrad': `
KGD|Khrabrovo|Kaliningrad|54.8916|20.5986|m`,
  'RU Europe/Moscow': `
AAQ|Anapa Airport|Anapa|45.0017|37.3466|m
AER|Sochi International Airport|Sochi|43.4463|39.9425|l|3100|Adler, Сочи
AMV|Amderma Airport|Amderma|69.7615|61.5745|m
ARH|Talagi Airport|Arkhangel’sk|64.5976|40.714|m
BZK|Bryansk International Airport|Bryansk|53.2139|34.1764|m
CEE|Cherepovets Airport|Cherepovets|59.276|38.0187|m
CSY|Cheboksary Airport|Cheboksary|56.0903|47.3473|m
DME|Moscow Domodedovo Airport|Moscow|55.4102|37.9043|l|3900|MOW, Moskva, Москва, Домодедово
EGO|Belgorod International Airport|Belgorod|50.6447|36.5822|m
EIK|Yeysk Airport|Yeysk|46.6835|38.2145|m
ESL|Elista Airport|Elista|46.3706|44.333|m
GDZ|Gelendzhik Airport|Gelendzhik|44.582|38.013|m
GOJ|Strigino International Airport|Nizhniy Novgorod|56.2186|43.7898|m
GRV|Groznyy Airport|Grozny|43.3881|45.6998|m
IGT|Magas Airport|Magas|43.3221|45.0126|m
IWA|Ivanovo Yuzhny Airport|Ivanovo|56.943|40.9445|m
JOK|Yoshkar-Ola Airport|Yoshkar-Ola|56.7007|47.9045|m
KLF|Grabtsevo Airport|Kaluga|54.548|36.3681|m
KMW|Kostroma Airport|Kostroma|57.7969|41.0194|m
KRR|Krasnodar International Airport|Krasnodar|45.0358|39.1725|m|3600
KSZ|Kotlas Airport|Kotlas|61.2364|46.6983|m
KVK|Kirovsk Airport|Kirovsk|67.4633|33.5883|s
KVX|Kirov Airport|Pobedilovo|58.5|49.35|m
KZN|Kazan International Airport|Kazan|55.6075|49.2754|l|3400|Казань
LED|Pulkovo Airport|Saint Petersburg|59.8005|30.2609|l|3900|St Petersburg, Leningrad, Санкт-Петербург
LPK|Lipetsk Airport|Lipetsk|52.7034|39.5382|m
MCX|Makhachkala Airport|Makhachkala|42.8209|47.6561|m
MMK|Murmansk Airport|Murmansk|68.7851|32.7592|m
MRV|Mineralnye Vody Airport|Mineralnye Vody|44.2251|43.0819|l|3500
NAL|Nalchik Airport|Nalchik|43.5129|43.6365|m
NBC|Begishevo Airport|Nizhnekamsk|55.5658|52.1016|m
NNM|Naryan-Mar Airport|Nar'yan-Mar|67.64|53.1219|m
OGZ|Vladikavkaz Airport|Vladikavkaz|43.2|44.6|m
PES|Petrozavodsk Airport|Petrozavodsk|61.8783|34.1539|m
PEX|Pechora Airport|Pechora|65.1167|57.1333|m
PEZ|Penza Airport|Ternovka|53.1185|45.023|m
PKV|Pskov Airport|Pskov|57.791|28.3977|m
ROV|Platov International Airport|Rostov-on-Don|47.494|39.9248|l|3300
RYB|Rybinsk Airport|Rybinsk|58.1042|38.9294|m
SCW|Syktyvkar Airport|Syktyvkar|61.647|50.8451|m
SKX|Saransk Airport|Saransk|54.1276|45.2161|m
STW|Stavropol Airport|Stavropol|45.1093|42.1129|m
SVO|Sheremetyevo International Airport|Moscow|55.9783|37.3863|l|5100|MOW, Moskva, Москва, Шереметьево
TGK|Taganrog Yuzhny Airport|Taganrog|47.1985|38.8478|m
UCT|Ukhta Airport|Ukhta|63.5667|53.8|m
URS|Kursk Vostochny Airport|Kursk|51.751|36.2831|m
USK|Usinsk Airport|Usinsk|66.0024|57.375|m
UUA|Bugulma Airport||54.634|52.791|m
VKO|Vnukovo International Airport|Moscow|55.5978|37.2606|l|3400|MOW, Moskva, Москва, Внуково
VKT|Vorkuta Airport|Vorkuta|67.4862|63.9952|m
VOG|Volgograd International Airport|Volgograd|48.7803|44.3357|m
VOZ|Voronezh International Airport|Voronezh|51.8124|39.227|m
ZIA|Zhukovsky International Airport|Moscow|55.5533|38.15|l|4000|MOW, Moskva, Москва`,
  'RU Europe/Samara': `
ASF|Astrakhan Airport|Astrakhan|46.2877|48|m
IJK|Izhevsk Airport|Izhevsk|56.8304|53.4565|m
KUF|Kurumoch Samara International Airport|Samara|53.5027|50.1617|l|3400
ULV|Ulyanovsk Baratayevka Airport|Ulyanovsk|54.2683|48.2267|m
ULY|Ulyanovsk Vostochny Airport|Ulyanovsk|54.401|48.8027|m|3600`,
  'RU Europe/Saratov': `
BWO|Balakovo Airport|Balakovo|51.8621|47.7457|m
GSV|Gagarin International Airport|Saratov|51.7126|46.1712|l`,
  'RW Africa/Kigali': `
KGL|Kigali International Airport|Kigali|-1.9686|30.1395|l|3300
KME|Kamembe Airport|Kamembe|-2.4593|28.909|m`,
  'SA Asia/Riyadh': `
ABT|Al-Aqiq Airport|Al Bahah|20.294|41.64|m
AHB|Abha Regional Airport|Abha|18.2343|42.6576|m
AJF|Jouf Airport|Sakakah|29.7887|40.1015|m
AQI|Qaisumah Airport|Qaisumah|28.3344|46.1213|m
BHH|Bisha Domestic Airport|Bīshah|19.9841|42.6228|m
DMM|King Fahd International Airport|Dammam|26.4712|49.7979|l|4100|الدمام
DWD|Dawadmi Airport|Ad Dawādimī|24.4455|44.1287|m
EAM|Nejran Airport|Najrān|17.6133|44.4146|m
EJH|Wedjh Airport|Al Wajh|26.1986|36.4761|m
ELQ|Prince Nayef bin Abdulaziz Regional Airport|Al-Qassim Region|26.305|43.7682|m
GIZ|Jazan Regional Airport|Jizan|16.8989|42.5823|m
HAS|Hail Airport|Ha'il|27.4382|41.6905|m
HOF|Al-Ahsa Airport|Al Hufūf|25.2853|49.4851|m
JED|King Abdulaziz International Airport|Jeddah|21.6846|39.1537|l|5000|Jiddah, جدة
KMC|Hafar Al-Batin Domestic Airport|King Khalid Military City|27.9009|45.5282|m
MED|Prince Mohammad Bin Abdulaziz International Airport|Madinah|24.5562|39.7027|l|3800|Medina, المدينة
NUM|Neom Bay Airport|Neom|27.925|35.29|m
RAE|Arar Airport|Arar|30.903|41.1371|m
RAH|Rafha Airport|Rafha|29.6235|43.4888|m
RSI|Red Sea International Airport|Red Sea Project|25.6283|37.0889|m
RUH|King Khaled International Airport|Riyadh|24.9574|46.6989|l|4400|الرياض
SHW|Sharurah Airport|Sharurah|17.4669|47.1214|m
TIF|Taif Airport|Ta’if|21.4887|40.536|m|3100
TUI|Turaif Airport|Turaif|31.6887|38.7338|m
TUU|Tabuk Regional Airport|Tabuk|28.3816|36.6225|m|3800
ULH|Prince Abdul Majeed bin Abdulaziz Airport|Al-'Ula|26.4809|38.1167|m
URY|Gurayat Airport|Qurayyat|31.4096|37.275|m
WAE|Wadi Ad Dawasir Airport|Wadi ad-Dawasir|20.4984|45.2044|m
YNB|Yanbu Airport|Yanbu|24.1407|38.063|m`,
  'SB Pacific/Guadalcanal': `
AKS|Gwaunaru'u Airport|Auki|-8.7043|160.6815|s
BAS|Balalae Airport|Balalai Island|-6.9934|155.8833|s
BNY|Bellona Airport|Bellona Island|-11.3025|159.7989|s
CHY|Choiseul Bay Airport|Choiseul Island|-6.7138|156.3986|s
FRE|Fera Island Airport|Fera Island|-8.1075|159.577|s
GZO|Nusatupe Airport|Gizo|-8.0985|156.8641|s
HIR|Honiara International Airport|Honiara|-9.428|160.0545|l
IRA|Kirakira Airport|Kirakira|-10.4497|161.898|s
KGE|Kagau Airport|Kaghau Island|-7.333|157.583|m
MHM|Malaita Manaoba Island Baenalu Airport|Manaoba Island|-8.3255|160.8012|m
MUA|Munda Airport|Munda|-8.3279|157.2697|m
NNB|Santa Ana Airport|Santa Ana Island|-10.848|162.4541|s
RBV|Ramata Airport|Ramata Island|-8.1656|157.6394|s
RNL|Rennell Airport|Rennell Island|-11.5339|160.063|s
RUS|Marau Sound Airport|Marau|-9.8617|160.825|m
SCZ|Santa Cruz Island Airport|Nendö Island|-10.7203|165.795|m
VAO|Suavanao Airport|Suavanao|-7.5856|158.731|s`,
  'SC Indian/Mahe': `
PRI|Praslin Island Airport|Praslin Island|-4.3239|55.6923|m
SEZ|Seychelles International Airport|Mahé|-4.6744|55.5219|l`,
  'SD Africa/Khartoum': `
DOG|Dongola Airport|Dongola|19.152|30.4319|m
EBD|El Obeid Airport|El Obeid|13.1597|30.2342|m
ELF|El Fasher Airport|El Fasher|13.6167|25.3167|m
KRT|Khartoum International Airport|Khartoum|15.5895|32.5532|l|3100
KSL|Kassala Airport|Kassala|15.3859|36.3282|m
PZU|Port Sudan New International Airport|Port Sudan|19.4336|37.2341|m
UYL|Nyala Airport|Nyala|12.0534|24.9562|m`,
  'SE Europe/Stockholm': `
AGH|Angelholm Helsingborg Airport|Helsingborg|56.2871|12.8671|m
AJR|Arvidsjaur Airport|Arvidsjaur|65.5914|19.2856|m
ARN|Stockholm Arlanda Airport|Stockholm|59.6483|17.9485|l|4000|STO
BLE|Dala Airport|Borlänge|60.4297|15.5083|m
BMA|Bromma Stockholm Airport|Stockholm|59.3544|17.9416|l||STO
EVG|Sveg Airport|Sveg|62.0471|14.4196|m
GEV|Gallivare Airport|Gällivare|67.1344|20.8167|m
GOT|Goteborg Landvetter Airport|Gothenburg|57.6628|12.2798|l|3200
HAD|Halmstad Airport|Halmstad|56.6911|12.8202|m
HFS|Hagfors Airport|Hagfors|60.0175|13.5692|m
HMV|Hemavan Tarnaby Airport|Hemavan|65.8056|15.0832|m
JKG|Jonkoping Airport|Jönköping|57.7501|14.0705|m
KID|Kristianstad Airport|Kristianstad|55.9194|14.0889|m
KLR|Kalmar Oland Airport|Kalmar|56.685|16.2872|m
KRF|Kramfors/Solleftea Airport|Kramfors|63.0494|17.7728|m
KRN|Kiruna Airport|Kiruna|67.8222|20.3458|m
KSD|Karlstad Airport|Karlstad|59.4447|13.3374|m
LLA|Lulea Airport|Luleå|65.5483|22.1215|m
LPI|Linkoping City Airport|Linköping|58.4063|15.6802|m
LYC|Lycksele Airport|Lycksele|64.5507|18.7097|m
MMX|Malmo Airport|Malmö|55.5347|13.3717|l
MXX|Mora–Siljan Airport|Mora|60.9581|14.5045|m
NRK|Norrkoping Airport|Norrköping|58.5859|16.2507|m
NYO|Stockholm Skavsta Airport|Stockholm|58.7885|16.905|m||STO
OER|Ornskoldsvik Airport|Örnsköldsvik|63.4126|18.9921|m
ORB|Orebro-Bofors Airport|Örebro|59.2258|15.0475|m
OSD|Are Ostersund Airport|Östersund|63.1986|14.4944|m
PJA|Pajala Airport|Pajala|67.2457|23.0687|m
RNB|Kallinge Airport|Ronneby|56.2672|15.2653|m
SCR|Sälen/Scandinavian Mountains Airport|Sälen|61.159|12.84|m
SDL|Sundsvall-Timra Airport|Sundsvall|62.5266|17.4387|m
SFT|Skelleftea Airport|Skellefteå|64.6225|21.0685|m
THN|Trollhattan/Vanersborg Airport|Trollhättan|58.3178|12.3447|m
TYF|Torsby Airport|Torsby|60.1545|12.9966|m
UME|Umea Airport|Umeå|63.7933|20.2895|m
VBY|Visby Airport|Visby|57.6604|18.3382|m
VHM|Vilhelmina Airport|Vilhelmina|64.579|16.8335|m
VST|Vasteras/Hasslo Airport|Stockholm|59.5892|16.6306|m
VXO|Vaxjo-Kronoberg Airport|Växjö|56.9251|14.732|m`,
  'SG Asia/Singapore': `
SIN|Singapore Changi Airport|Singapore|1.3556|103.9885|l|4600|新加坡, Singapura
XSP|Seletar Airport|Singapore|1.4177|103.8711|m`,
  'SH Atlantic/St_Helena': `
ASI|Wideawake Field|Georgetown|-7.9667|-14.4|m
HLE|Saint Helena Airport|Saint Helena Island|-15.9592|-5.6458|s`,
  'SI Europe/Ljubljana': `
LJU|Ljubljana Joze Pucnik Airport|Ljubljana|46.2237|14.4576|l|3200`,
  'SJ Arctic/Longyearbyen': `
LYR|Svalbard Airport|Longyearbyen|78.246|15.4672|m`,
  'SK Europe/Bratislava': `
BTS|Bratislava Airport|Bratislava|48.166|17.2195|l|3200
KSC|Barca Airport|Košice|48.6667|21.25|m
SLD|Sliac Airport|Sliač|48.638|19.1344|m
TAT|Poprad/Tatry Airport|Poprad|49.0733|20.2481|m`,
  'SL Africa/Freetown': `
FNA|Freetown International Airport|Freetown|8.6165|-13.1955|l|3100`,
  'SN Africa/Dakar': `
CSK|Cap Skirring Airport|Cap Skirring|12.3922|-16.7441|m
DSS|Blaise Diagne International Airport|Dakar|14.671|-17.0728|l|3300|DKR
ZIG|Ziguinchor Airport|Ziguinchor|12.5561|-16.2758|m`,
  'SO Africa/Mogadishu': `
BBO|Berbera International Airport|Berbera|10.3892|44.9411|m|3100
BSA|Bosaso International Airport|Bosaso|11.2833|49.15|s
GGR|Garowe Airport|Garoowe|8.4608|48.5722|s
GLK|Abdullahi Yusuf Airport|Gaalkacyo|6.7808|47.4547|s
GUO|Guriel Airport|Guriel|5.3176|45.9856|m
HGA|Hargeisa Airport|Hargeysa|9.5158|44.0917|m
MGQ|Aden Adde International Airport|Mogadishu|2.014|45.304|m`,
  'SR America/Paramaribo': `
PBM|Zanderij International Airport|Paramaribo|5.4528|-55.1878|l|3300`,
  'SS Africa/Juba': `
JUB|Juba International Airport|Juba|4.872|31.6012|l
MAK|Malakal Airport|Malakal|9.5556|31.6444|m
WUU|Wau Airport|Wau|7.7244|27.9787|m`,
  'ST Africa/Sao_Tome': `
PCP|Principe Airport|Príncipe Island|1.6651|7.4124|m
TMS|Sao Tome Island Airport|São Tomé|0.3782|6.7122|m`,
  'SV America/El_Salvador': `
ILS|Ilopango International Airport|San Salvador|13.6995|-89.1199|m
SAL|El Salvador International Airport|San Salvador|13.441|-89.0557|l|3200`,
  'SX America/Guadeloupe': `
SXM|Princess Juliana International Airport|Sint Maarten|18.0409|-63.109|l||St Maarten, Saint Martin`,
  'SY Asia/Damascus': `
ALP|Aleppo International Airport|Aleppo|36.1854|37.2271|m
DAM|Damascus International Airport|Damascus|33.3957|36.5104|l|3300|دمشق
KAC|Kameshly Airport|Al Qāmishlī|37.0206|41.1914|m
LTK|Bassel al-Assad International Airport|Latakia|35.4074|35.944|m`,
  'SZ Africa/Mbabane': `
SHO|King Mswati III International Airport|Matsapha|-26.3586|31.7169|l|4000|Manzini`,
  'TC America/Grand_Turk': `
GDT|JAGS McCartney International Airport|Grand Turk|21.4449|-71.1436|m
NCA|North Caicos Airport|North Caicos Island|21.9175|-71.9395|m
PLS|Providenciales International Airport|Providenciales Island|21.7738|-72.2687|l
SLX|Salt Cay Airport|Salt Cay|21.3333|-71.2017|s
XSC|South Caicos International Airport|South Caicos Island|21.5158|-71.5297|m`,
  'TD Africa/Ndjamena': `
AEH|Abeche Airport||13.8514|20.8508|m
MQQ|Moundou Airport|Moundou|8.625|16.0733|m
NDJ|N'Djamena International Airport|N'Djamena|12.1337|15.034|l`,
  'TG Africa/Lome': `
LFW|Lome–Tokoin International Airport|Lomé|6.1671|1.2503|m`,
  'TH Asia/Bangkok': `
BFV|Buriram Airport|Buri Ram|15.2295|103.2535|m
BKK|Suvarnabhumi Airport|Bangkok|13.6802|100.7475|l|4200|Krung Thep, กรุงเทพ
CEI|Chiang Rai International Airport|Chiang Rai|19.9546|99.8788|m
CJM|Chumphon Airport|Chumphon|10.7111|99.3614|m
CNX|Chiang Mai International Airport|Chiang Mai|18.7684|98.9629|l|3300|เชียงใหม่
DMK|Don Mueang International Airport|Bangkok|13.9122|100.6065|l|3600|Krung Thep, กรุงเทพ, BKK
HDY|Hat Yai International Airport|Hat Yai|6.9368|100.3936|m
HGN|Mae Hong Son Airport|Mae Hong Son|19.2997|97.9752|m
HHQ|Hua Hin Airport|Hua Hin|12.6274|99.9514|m
HKT|Phuket International Airport|Phuket|8.1133|98.3169|l||ภูเก็ต
KBV|Krabi Airport|Krabi|8.0973|98.9806|m
KKC|Khon Kaen Airport|Khon Kaen|16.4647|102.7875|m
KOP|Nakhon Phanom Airport|Nakhon Phanom|17.3837|104.643|m
LOE|Loei Airport|Loei|17.4378|101.7219|m
LPT|Lampang Airport|Lampang|18.2742|99.5072|m
MAQ|Mae Sot Airport|Mae Sot|16.7014|98.5435|m
NAW|Narathiwat Airport|Narathiwat|6.5167|101.75|m
NNT|Nan Airport|Nan|18.8|100.7833|m
NST|Nakhon Si Thammarat International Airport|Nakhon Si Thammarat|8.54|99.9404|m
PHS|Phitsanulok Airport|Phitsanulok|16.7829|100.279|m
PHY|Phetchabun Airport|Phetchabun|16.6819|101.1983|m
PXR|Surin Airport||14.8667|103.5|m
ROI|Roi Et Airport|Roi Et|16.1167|103.7738|m
SNO|Sakon Nakhon Airport|Sakon Nakhon|17.1952|104.1185|m
TDX|Trat Airport|Trat|12.274|102.3187|m
THS|Sukhothai Airport|Sukhothai|17.238|99.8182|m
TST|Trang Airport|Trang|7.5|99.6167|m
UBP|Ubon Ratchathani International Airport|Ubon Ratchathani|15.2465|104.8707|m
UNN|Ranong Airport|Ranong|9.7776|98.5855|m
URT|Surat Thani Airport|Surat Thani|9.1339|99.1432|m
USM|Koh Samui Airport|Ko Samui Island|9.5512|100.0629|m
UTH|Udon Thani International Airport|Udon Thani|17.3864|102.788|m
UTP|Utapao Airport|U-Tapao|12.6799|101.005|m`,
  'TJ Asia/Dushanbe': `
DYU|Dushanbe Airport|Dushanbe|38.5489|68.8173|m
KQT|Bokhtar International Airport|Bokhtar|37.8656|68.8651|m
LBD|Khujand Airport|Khujand|40.2199|69.6965|m
TJU|Kulyab Airport|Kŭlob|37.9883|69.8067|m`,
  'TL Asia/Dili': `
DIL|Presidente Nicolau Lobato International Airport|Dili|-8.5496|125.525|m`,
  'TM Asia/Ashgabat': `
ASB|Ashgabat International Airport|Ashgabat|37.9867|58.3583|l|3600
CRZ|Turkmenabat Airport|Türkmenabat|38.9307|63.5639|m
KRW|Turkmenbashi Airport|Türkmenbaşy|40.0662|53.0041|m
MYP|Mary Airport|Mary|37.6203|61.8976|m
TAZ|Dashoguz Airport|Daşoguz|41.7637|59.8341|m`,
  'TN Africa/Tunis': `
DJE|Djerba–Zarzis International Airport|Djerba Island|33.8712|10.7751|m
GAE|Gabes - Matmata International Airport|Gabès|33.7357|9.9194|m
GAF|Gafsa – Ksar International Airport|Gafsa|34.4167|8.8167|m
MIR|Habib Bourguiba International Airport|Monastir|35.7611|10.7532|m
NBE|Enfidha - Hammamet International Airport|Enfidha|36.0833|10.4387|m
SFA|Sfax–Thyna International Airport|Sfax|34.7167|10.6833|m
TBJ|Tabarka-Ain Draham Airport|Tabarka|36.9783|8.8764|m
TOE|Tozeur–Nefta International Airport|Tozeur|33.9396|8.1011|m
TUN|Tunis-Carthage International Airport|Tunis|36.8524|10.2317|l|3200|تونس`,
  'TO Pacific/Tongatapu': `
HPA|Salote Pilolevu Airport|Lifuka Island|-19.7785|-174.3409|m
TBU|Fua'amotu International Airport|Nuku‘alofa|-21.2422|-175.1419|m
VAV|Lupepau'u Airport|ʻUtu Vavaʻu|-18.5855|-173.9644|m`,
  'TR Europe/Istanbul': `
ADA|Adana Sakirpasa Airport|Adana|36.9821|35.2804|m
ADB|Izmir Adnan Menderes Airport|İzmir|38.2922|27.156|l|3200|IZM
ADF|Adiyaman Airport|Adıyaman|37.7313|38.4689|m
AJI|Agri Airport|Ağrı|39.65|43.025|m
AOE|Anadolu Airport|Eskişehir|39.81|30.5194|m
ASR|Kayseri Erkilet Airport|Kayseri|38.7703|35.4949|m
AYT|Antalya Airport|Antalya|36.8983|30.7998|l|3600
BAL|Batman Airport|Batman|37.929|41.1166|m
BGG|Bingol Airport|Bingöl|38.86|40.5939|s
BJV|Milas-Bodrum Airport|Milas|37.2504|27.665|l
BZI|Balikesir Airport||39.6172|27.9278|m
CKZ|Canakkale Airport|Çanakkale|40.1374|26.4269|m
COV|Çukurova International Airport|Mersin|36.8929|35.072|l|4000
DIY|Diyarbakir Airport|Diyarbakır|37.8937|40.2003|m
DLM|Dalaman Airport|Dalaman|36.7131|28.7925|l|3100
DNZ|Cardak Airport|Denizli|37.7872|29.7033|m
EDO|Balikesir Koca Seyit Airport|Edremit|39.5493|27.0113|m
ERC|Erzincan Airport|Erzincan|39.7117|39.5169|m
ERZ|Erzurum Airport|Erzurum|39.9613|41.1794|m
ESB|Ankara Esenboga Airport|Ankara|40.1282|32.9952|l|3400|ANK
EZS|Elazig Airport|Elazığ|38.5976|39.2815|m
GNY|Sanliurfa GAP Airport|Şanlıurfa|37.4475|38.9003|m
GZP|Gazipasa Airport|Gazipaşa|36.2993|32.3014|m
GZT|Gaziantep Airport|Gaziantep|36.9449|37.4737|m
HTY|Hatay Airport|Hatay|36.3645|36.2806|m
IGD|Igdir Airport|Iğdır|39.9744|43.8797|m
ISE|Isparta Suleyman Demirel Airport|Isparta|37.8554|30.3684|m
ISL|Istanbul Ataturk Airport|Istanbul|40.9721|28.8238|l
IST|Istanbul Airport|Istanbul|41.2763|28.7534|l|6200
KCM|Kahramanmaras Airport|Kahramanmaraş|37.5344|36.9506|m
KSY|Kars Airport|Kars|40.5621|43.115|m
KYA|Konya Airport|Konya|37.9792|32.5622|m
KZR|Zafer Airport|Kütahya|39.1115|30.1302|s
MLX|Malatya Airport|Malatya|38.4353|38.091|m
MQM|Mardin Airport|Mardin|37.2233|40.6317|m
MSR|Mus Airport|Muş|38.7478|41.6612|m
MZH|Merzifon Airport|Amasya|40.8293|35.522|s
NAV|Nevsehir Airport|Nevşehir|38.7719|34.5346|s
NKT|Sirnak Airport|Cizre|37.3633|42.0597|m
NOP|Sinop Airport|Sinop|42.0175|35.0689|m
OGU|Ordu Giresun Airport|Ordu|40.9676|38.0814|m
ONQ|Zonguldak Airport|Zonguldak|41.5061|32.0896|m
RZV|Rize–Artvin Airport|Rize|41.1798|40.8489|m
SAW|Sabiha Gokcen International Airport|Istanbul|40.8957|29.3169|l|3600|IST
SZF|Samsun-Carsamba Airport|Samsun|41.2544|36.5671|m
TEQ|Corlu Airport|Tekirdağ|41.1382|27.9189|m
TJK|Tokat Airport|Tokat|40.3152|36.3817|m|3600
TZX|Trabzon Airport|Trabzon|40.995|39.7897|l
VAN|Van Ferit Melen Airport|Van|38.4699|43.3373|m
VAS|Sivas Airport|Sivas|39.8139|36.9042|s
YEI|Yenisehir Airport|Yenişehir|40.2552|29.5625|m
YKO|Hakkari Yuksekova Selahaddin Eyyubi Airport|Yüksekova|37.5498|44.2377|m`,
  'TT America/Port_of_Spain': `
POS|Piarco International Airport|Trinidad|10.6021|-61.3394|m
TAB|A.N.R. Robinson International Airport|Tobago|11.1525|-60.8397|m`,
  'TV Pacific/Funafuti': `
FUN|Funafuti Atol International Airport|Funafuti|-8.525|179.196|m`,
  'TW Asia/Taipei': `
CYI|Chiayi Airport|Chiayi|23.4636|120.3905|m
HUN|Hualien Airport|Hualien City|24.0258|121.6134|m
KHH|Kaohsiung International Airport|Kaohsiung|22.5771|120.35|l|3100|高雄
KNH|Kinmen Airport|Kinmen County|24.4278|118.359|m
KYD|Orchid Island Airport|Lan Yu|22.0288|121.5335|m
LZN|Matsu Nangan Airport|Nangan|26.1594|119.9583|m
MFK|Matsu Beigan Airport|Mazucun|26.224|120.0005|m
MZG|Penghu Airport|Penghu County|23.5605|119.6295|m
PIF|Pingtung Airport|Pingtung|22.705|120.4902|m
RMQ|Taichung International Airport|Taichung|24.265|120.621|m
TNN|Tainan Airport|Tainan|22.9504|120.2056|m
TPE|Taiwan Taoyuan International Airport|Taipei|25.0776|121.2334|l|3700|台北, 臺北, 桃園
TSA|Taipei Songshan Airport|Taipei|25.0628|121.5519|m||台北, 臺北
TTT|Taitung Airport|Taitung|22.7568|121.106|m`,
  'TZ Africa/Dar_es_Salaam': `
ARK|Arusha Airport|Arusha|-3.3667|36.6257|m
BKZ|Bukoba Airport|Bukoba|-1.3319|31.8225|s
DAR|Julius Nyerere International Airport|Dar es Salaam|-6.8733|39.2074|l|3100
DOD|Dodoma Airport|Dodoma|-6.1704|35.7527|m
GIT|Geita Airport|Geita|-2.8137|32.1725|m
JRO|Kilimanjaro International Airport|Kilimanjaro|-3.4295|37.0745|m
MBI|Songwe Airport|Mbeya|-8.9166|33.4589|m
MFA|Mafia Island Airport|Mafia Island|-7.9176|39.6686|s
MUZ|Musoma Airport|Musoma|-1.4973|33.8025|s
MWZ|Mwanza International Airport|Mwanza|-2.4445|32.9327|m
MYW|Mtwara Airport|Mtwara|-10.3391|40.1818|m
SEU|Seronera Airstrip|Serengeti National Park|-2.4567|34.8215|s
TBO|Tabora Airport|Tabora|-5.0734|32.8347|s
TGT|Tanga Airport|Tanga|-5.0922|39.0717|m
TKQ|Kigoma Airport|Kigoma|-4.885|29.67|s
ZNZ|Abeid Amani Karume International Airport|Zanzibar|-6.222|39.2249|l`,
  'UA Europe/Kiev': `
MPW|Mariupol International Airport|Mariupol|47.0761|37.4496|m`,
  'UA Europe/Kyiv': `
CWC|Chernivtsi International Airport|Chernivtsi|48.2593|25.9808|m
DNK|Dnepropetrovsk International Airport|Dnipro|48.3572|35.1005|m
HRK|International Airport Kharkiv|Kharkiv|49.9208|36.2812|m
IEV|Kyiv International Airport|Kyiv|50.4019|30.4508|m
IFO|Ivano-Frankovsk Airport|Ivano-Frankivsk|48.8842|24.6867|m
KBP|Boryspil International Airport|Kyiv|50.3407|30.8945|l|4000|Kiev, Київ
KHE|Kherson International Airport|Kherson|46.6724|32.508|m
KWG|Krivoy Rog Airport|Lozuvatka|48.05|33.2167|m
LWO|Lviv International Airport|Lviv|49.8126|23.9561|l||Lvov, Львів
NLV|Nikolaev Airport|Mykolayiv|47.05|31.9167|m
ODS|Odessa International Airport|Odesa|46.4267|30.6765|m
OZH|Zaporozhye Airport|Zaporizhzhya|47.8675|35.3158|m
RWN|Rovno Airport|Rivne|50.6|26.15|m
UDJ|Uzhhorod International Airport|Uzhhorod|48.6363|22.2713|m`,
  'UA Europe/Simferopol': `
SIP|Simferopol International Airport|Simferopol|45.0522|33.9751|m`,
  'UG Africa/Kampala': `
EBB|Entebbe International Airport|Entebbe|0.0397|32.4411|l|3400|Kampala
RUA|Arua Airport|Arua|3.0492|30.9117|m
SRT|Soroti Airport|Soroti|1.7277|33.6228|m
ULU|Gulu Airport|Gulu|2.8056|32.2718|m`,
  'UM Pacific/Wake': `
AWK|Wake Island Airport|Wake Atoll|19.2833|166.6333|m`,
  'US America/Adak': `
ADK|Adak Island Naval Station|Adak Island|51.8828|-176.6447|m
AKB|Atka Airport|Atka|52.2172|-174.2008|s
IKO|Nikolski Air Force Station|Nikolski|52.9417|-168.85|s`,
  'US America/Anchorage': `
ABL|Ambler Airport|Ambler|67.1057|-157.8603|m
ADQ|Kodiak Airport|Kodiak|57.7491|-152.4995|m
AET|Allakaket Airport|Allakaket|66.5537|-152.6105|s
AIN|Wainwright Airport|Wainwright|70.6381|-159.995|m
AKI|Akiak Airport|Akiak|60.9056|-161.2233|s
AKK|Akhiok Sea Plane Base|Akhiok|56.9386|-154.183|s
AKN|King Salmon Airport|King Salmon|58.6758|-156.6475|m
AKP|Anaktuvuk Airport|Anaktuvuk Pass|68.1375|-151.74|m
ANC|Ted Stevens Anchorage International Airport|Anchorage|61.1771|-149.9963|l|4300
ANI|Aniak Airport|Aniak|61.5744|-159.537|m
ANV|Anvik Airport|Anvik|62.6478|-160.1889|m
ARC|Arctic Village Airport|Arctic Village|68.1146|-145.5795|m
ATK|Atqasuk Airport|Atqasuk|70.4671|-157.4355|m
ATT|Atmautluak Airport|Atmautluak|60.8666|-162.2737|s
AUK|Alakanuk Airport|Alakanuk|62.68|-164.6|s
BET|Bethel Airport|Bethel|60.7844|-161.8314|m
BKC|Buckland Airport|Buckland|65.9816|-161.149|m
BRW|Wiley Post-Will Rogers Memorial Airport|Utqiagvik|71.2872|-156.7703|m
BTI|Barter Island Airport|Barter Island|70.1347|-143.5783|m
BTT|Bettles Airport|Bettles|66.9153|-151.5264|m
CDB|Cold Bay Airport|Cold Bay|55.2101|-162.7205|m
CDV|Mudhole Smith Airport|Cordova|60.4931|-145.47|m
CEM|Central Airport|Central|65.5747|-144.7819|s
CHU|Chuathbaluk Airport|Chuathbaluk|61.5791|-159.2156|s
CIK|Chalkyitsik Airport|Chalkyitsik|66.6481|-143.7292|s
CKD|Crooked Creek Airport|Crooked Creek|61.8711|-158.138|s
CKX|Chicken Airport|Chicken|64.0678|-141.9492|s
CLP|Clarks Point Airport|Clarks Point|58.8369|-158.5282|s
CYF|Chefornak Sea Plane Base|Chefornak|60.2|-164.2|s
DLG|Dillingham Airport|Dillingham|59.0426|-158.5111|m
DRG|Deering Airport|Deering|66.0712|-162.7599|m
DUT|Unalaska Airport|Dutch Harbor|53.8945|-166.5422|m
EAA|Eagle Airport|Eagle|64.7767|-141.1486|s
EEK|Eek Airport|Eek|60.2137|-162.0435|s
EGX|Egegik Airport|Egegik|58.1855|-157.3765|m
ELI|Elim Airport|Elim|64.6136|-162.2703|s
EMK|Emmonak Airport|Emmonak|62.7849|-164.4905|m
ENA|Kenai Municipal Airport|Kenai|60.5652|-151.2464|m
FAI|Fairbanks International Airport|Fairbanks|64.8153|-147.8625|l|3300
FYU|Fort Yukon Airport|Fort Yukon|66.5679|-145.2581|m
GAL|Edward G. Pitka Sr. Airport|Galena|64.7361|-156.9361|m
GAM|Gambell Airport|Gambell|63.7666|-171.733|m
GLV|Golovin Airport|Golovin|64.5504|-163.0075|s
GNU|Goodnews Bay Airport|Goodnews Bay|59.1125|-161.5806|s
HCR|Holy Cross Airport|Holy Cross|62.1907|-159.7735|m
HOM|Homer Airport|Homer|59.6432|-151.4932|m
HPB|Hooper Bay Airport|Hooper Bay|61.5251|-166.1459|m
HSL|Huslia Airport|Huslia|65.6979|-156.3515|m
HUS|Hughes Municipal Airport|Hughes|66.0406|-154.2633|s
IAN|Bob Baker Memorial Airport|Kiana|66.9748|-160.4412|m
IGG|Igiugig Airport|Igiugig|59.3167|-155.9|s
ILI|Iliamna Airport|Iliamna|59.7555|-154.9086|m
IRC|Circle City Airport|Circle|65.8292|-144.0639|s
KAL|Kaltag Airport|Kaltag|64.3219|-158.7361|s
KBC|Birch Creek Airport|Birch Creek|66.2759|-145.813|s
KCQ|Chignik Lake Airport|Chignik|56.255|-158.7753|s
KEB|Nanwalek Airport|Nanwalek|59.3528|-151.9222|s
KFP|False Pass Airport|False Pass|54.8492|-163.4092|s
KGK|Koliganek Airport|Koliganek|59.7267|-157.2671|s
KGX|Grayling Airport|Grayling|62.8953|-160.0625|s
KKA|Koyuk Airport|Koyuk|64.9394|-161.15|s
KKH|Kongiganak Airport|Kongiganak|59.9608|-162.881|s
KLG|Kalskag Municipal Airport|Kalskag|61.5326|-160.3465|s
KLN|Larsen Sea Plane Base|Larsen Bay|57.535|-153.9765|s
KMO|Manokotak Airport|Manokotak|58.932|-158.902|s
KNK|Kokhanok Airport|Kokhanok|59.4346|-154.7982|s
KNW|New Stuyahok Airport|New Stuyahok|59.4563|-157.3743|s
KOT|Kotlik Airport|Kotlik|63.031|-163.5323|s
KPN|Kipnuk Sea Plane Base|Kipnuk|59.9329|-164.0305|s
KPV|Perryville Airport|Perryville|55.909|-159.1592|s
KQA|Akutan Airport|Akutan|54.1446|-165.6041|s
KSM|Saint Mary's Airport|St. Mary's|62.0587|-163.2949|m
KTS|Brevig Mission Airport|Brevig Mission|65.3294|-166.4717|s
KUK|Kasigluk Airport|Kasigluk|60.8734|-162.524|s
KVC|King Cove Airport|King Cove|55.1163|-162.2665|s
KVL|Kivalina Airport|Kivalina|67.7317|-164.5472|m
KWK|Kwigillingok Airport|Kwigillingok|59.8765|-163.1685|s
KWN|Kwinhagak Airport|Quinhagak|59.7512|-161.8405|s
KWT|Kwethluk Airport|Kwethluk|60.7903|-161.4435|s
KYK|Karluk Airport|Karluk|57.5661|-154.45|s
KYU|Koyukuk Airport|Koyukuk|64.8781|-157.7131|s
LMA|Minchumina Intermediate Airport|Lake Minchumina|63.886|-152.302|s
LUR|Cape Lisburne Airport||68.8758|-166.1069|m
MCG|McGrath Airport|McGrath|62.9507|-155.6019|m
MLL|Marshall Don Hunter Sr. Airport|Marshall|61.8642|-162.0262|m
MLY|Manley Hot Springs Airport|Manley Hot Springs|64.9967|-150.6431|s
MOU|Mountain Village Airport|Mountain Village|62.0948|-163.6825|s
MRI|Merrill Field|Anchorage|61.2122|-149.842|m
MYU|Ellis Field|Mekoryuk|60.3728|-166.2681|m
NCN|New Chenega Airport|Chenega|60.0783|-147.9977|s
NIB|Nikolai Airport|Nikolai|63.0185|-154.3585|s
NLG|Nelson Lagoon Airport|Nelson Lagoon|56.0014|-161.1525|s
NME|Nightmute Airport|Nightmute|60.471|-164.7008|s
NUI|Nuiqsut Airport|Nuiqsut|70.2097|-151.0056|m
NUL|Nulato Airport|Nulato|64.7278|-158.0767|s
NUP|Nunapitchuk Airport|Nunapitchuk|60.906|-162.4406|s
OBU|Kobuk/Wien Airport|Kobuk|66.9106|-156.8833|s
OLH|Old Harbor Sea Plane Base|Old Harbor|57.2042|-153.3|s
OME|Nome Airport|Nome|64.5106|-165.4311|m
OOK|Toksook Bay Airport|Toksook Bay|60.5413|-165.0875|s
ORI|Port Lions Sea Plane Base|Port Lions|57.8861|-152.8439|s
ORT|Northway Airport|Northway|62.9619|-141.9239|m
ORV|Robert (Bob) Curtis Memorial Airport|Noorvik|66.8174|-161.0293|s
OTZ|Ralph Wien Memorial Airport|Kotzebue|66.8806|-162.5921|m
PDB|Pedro Bay Airport|Pedro Bay|59.797|-154.1303|m
PGM|Port Graham Airport|Port Graham|59.35|-151.8333|s
PHO|Point Hope Airport|Point Hope|68.35|-166.8|s
PIP|Pilot Point Airport|Pilot Point|57.5804|-157.572|s
PIZ|Point Lay LRRS Airport|Point Lay|69.7321|-163.011|m
PKA|Napaskiak Sea Plane Base|Napaskiak|60.7029|-161.7785|s
PPV|Port Protection Airport|Port Protection|56.33|-133.7|m
PQS|Pilot Station Airport|Pilot Station|61.9347|-162.8906|s
PTA|Port Alsworth Airport|Port Alsworth|60.2028|-154.3187|s
PTH|Port Heiden Airport|Port Heiden|56.9567|-158.6375|m
PTU|Platinum Airport|Platinum|59.0114|-161.8169|m
RBY|Ruby Airport|Ruby|64.73|-155.4608|m
RDV|Red Devil Airport|Red Devil|61.7872|-157.3469|s
RMP|Rampart Airport|Rampart|65.5083|-150.1403|s
RSH|Russian Mission Airport|Russian Mission|61.7831|-161.3192|s
SCC|Prudhoe Bay/Deadhorse Airport|Deadhorse|70.1966|-148.4642|m
SCM|Scammon Bay Sea Plane Base|Scammon Bay|61.8445|-165.574|m
SDP|Sand Point Municipal Airport|Sand Point|55.3167|-160.5139|m
SHG|Shungnak Airport|Shungnak|66.8897|-157.1578|s
SHH|Shishmaref Airport|Shishmaref|66.2495|-166.0895|m
SKK|Shaktoolik Airport|Shaktoolik|64.3711|-161.224|s
SLQ|Sleetmute Airport|Sleetmute|61.705|-157.1667|s
SMK|St. Michael Airport|St. Michael|63.4843|-162.1118|s
SNP|Saint Paul Island Airport|Saint Paul Island|57.1673|-170.2205|m
SOV|Seldovia Airport|Seldovia|59.4425|-151.7042|s
SRV|Stony River Airport|Stony River|61.7888|-156.5886|s
STG|St. George Island Airport|Saint George Island|56.5774|-169.664|m
SVA|Savoonga Airport|Savoonga|63.6909|-170.4868|m
SVS|Stevens Village Airport|Stevens Village|66.0172|-149.0545|s
SXP|Sheldon Sea Plane Base|Nunam Iqua|62.5204|-164.8476|s
TAL|Ralph M Calhoun Airport|Tanana|65.1744|-152.11|s
TCT|Takotna Airport|Takotna|62.9928|-156.0656|s
TEK|Tatitlek Airport|Tatitlek|60.8719|-146.6882|s
TKJ|Tok Junction Airport|Tok|63.3295|-142.9536|s
TLA|Teller Airport|Teller|65.2404|-166.3395|s
TLT|Tuluksak Airport|Tuluksak|61.0877|-160.9233|s
TNC|Tin City Air Force Station|Tin City|65.5639|-167.9189|s
TNK|Tununak Airport|Tununak|60.5695|-165.2463|s
TOG|Togiak Village Airport|Togiak|59.0529|-160.3977|m
TWA|Twin Hills Airport|Twin Hills|59.0738|-160.277|s
UNK|Unalakleet Airport|Unalakleet|63.8819|-160.7994|m
VAK|Chevak Airport|Chevak|61.5408|-165.601|s
VDZ|Valdez Municipal Airport|Valdez|61.1325|-146.2389|m
VEE|Venetie Airport|Venetie|67.0087|-146.3665|s
WAA|Wales Airport|Wales|65.6172|-168.0908|s
WBB|Stebbins Airport|Stebbins|63.5154|-162.2846|s
WBQ|Beaver Airport|Beaver|66.3622|-147.4083|s
WKK|Aleknagik Airport|Aleknagik|59.2778|-158.6111|m
WLK|Selawik Airport|Selawik|66.6028|-159.9833|s
WMO|White Mountain Airport|White Mountain|64.6869|-163.4067|s
WNA|Napakiak Sea Plane Base|Napakiak|60.6904|-161.9785|s
WSN|South Naknek Airport|South Naknek|58.7028|-157.004|s
WTK|Noatak Airport|Noatak|67.5631|-162.9842|m
WTL|Tuntutuliak Airport|Tuntutuliak|60.3511|-162.6546|s
WWT|Newtok Airport|Newtok|60.8104|-164.4995|s
YAK|Yakutat Airport|Yakutat|59.4988|-139.66|m`,
  'US America/Boise': `
BOI|Boise Airport|Boise|43.5693|-116.2219|m
IDA|Idaho Falls Regional Airport|Idaho Falls|43.5149|-112.0675|m
MYL|McCall Municipal|McCall|44.8897|-116.1015|m
PIH|Pocatello Regional Airport|Pocatello|42.9098|-112.5859|m
SMN|Lemhi County Airport|Salmon|45.1238|-113.8815|m
SUN|Friedman Memorial Airport|Hailey|43.5065|-114.3008|m
TWF|Magic Valley Regional Airport|Twin Falls|42.4819|-114.4867|m`,
  'US America/Chicago': `
ABI|Abilene Regional Airport|Abilene|32.4084|-99.6798|m|3300
ABR|Aberdeen Regional Airport|Aberdeen|45.4525|-98.4261|m
ACT|Waco Regional Airport|Waco|31.6091|-97.2232|m
ADS|Addison Airport|Dallas|32.9667|-96.8329|m
AEX|Alexandria International Airport (Louisiana)|Alexandria|31.3226|-92.5426|m
AFW|Perot Field Fort Worth Alliance Airport|Fort Worth|32.9857|-97.3153|m
ALO|Waterloo Regional Airport|Waterloo|42.5561|-92.3997|m
AMA|Rick Husband Amarillo International Airport|Amarillo|35.2094|-101.706|m|3600
ATW|Appleton International Airport|Appleton|44.2588|-88.5195|l
ATY|Watertown Regional Airport|Watertown|44.9089|-97.1542|m
AUS|Austin-Bergstrom International Airport|Austin|30.1964|-97.6683|l|3700
BHM|Birmingham-Shuttlesworth International Airport|Birmingham|33.5608|-86.7522|m
BIS|Bismarck Airport|Bismarck|46.7745|-100.7582|m
BKG|Branson Airport|Branson|36.5321|-93.2005|m
BLV|MidAmerica St. Louis Airport / Scott AFB|Belleville|38.544|-89.8357|m|3500
BMI|Central Illinois Regional Airport|Bloomington|40.484|-88.9148|m
BNA|Nashville International Airport|Nashville|36.1236|-86.6819|l|3900
BPT|Jack Brooks Regional Airport|Beaumont|29.9508|-94.02|m
BRD|Brainerd Lakes Regional Airport|Brainerd|46.3972|-94.1375|m
BRL|Southeast Iowa Regional Airport|Burlington|40.7861|-91.1233|m
BRO|Brownsville/South Padre Island International Airport|Brownsville|25.9089|-97.4233|m
BTR|Baton Rouge Metropolitan Airport|Baton Rouge|30.5325|-91.1569|m
CGI|Cape Girardeau Regional Airport|Cape Girardeau|37.2236|-89.5717|m
CID|Eastern Iowa Airport|Cedar Rapids|41.8842|-91.7134|m
CLL|Easterwood Airport|College Station|30.5938|-96.3668|m
CMI|University of Illinois Willard Airport|Champaign|40.0397|-88.2691|m
COU|Columbia Regional Airport|Columbia|38.8136|-92.2192|m
CRP|Corpus Christi International Airport|Corpus Christi|27.7748|-97.5025|m
CWA|Central Wisconsin Airport|Wausau|44.774|-89.659|m
DAL|Dallas Love Field|Dallas|32.8456|-96.8501|l
DBQ|Dubuque Regional Airport|Dubuque|42.41|-90.7108|m
DDC|Dodge City Municipal Airport|Dodge City|37.7617|-99.965|m
DEC|Decatur Airport|Decatur|39.8344|-88.8625|m
DFW|Dallas/Fort Worth International Airport|Dallas|32.8972|-97.0433|l|5500
DHN|Dothan Regional Airport|Dothan|31.3179|-85.4502|m
DLH|Duluth International Airport|Duluth|46.8458|-92.1983|m
DSI|Destin Executive Airport|Destin|30.3996|-86.4709|m
DSM|Des Moines International Airport|Des Moines|41.5339|-93.6665|m
DVL|Devils Lake Airport|Devils Lake|48.1131|-98.9075|m
EAR|Kearney Regional Airport|Kearney|40.7285|-99.0085|m
EAU|Chippewa Valley Regional Airport|Eau Claire|44.8644|-91.4872|m
ECP|Northwest Florida Beaches International Airport|Panama City|30.3558|-85.7988|m
ELD|South Arkansas Regional Airport|El Dorado|33.218|-92.8112|m
EVV|Evansville Regional Airport|Evansville|38.0462|-87.528|m
FAR|Hector International Airport|Fargo|46.9195|-96.8255|m
FOD|Fort Dodge Airport|Fort Dodge|42.5525|-94.1897|m
FSD|Sioux Falls Regional Airport|Sioux Falls|43.5828|-96.744|m
FSM|Fort Smith Regional Airport|Fort Smith|35.3353|-94.3681|m
GCK|Garden City Regional Airport|Garden City|37.9286|-100.7297|m
GFK|Grand Forks International Airport|Grand Forks|47.9498|-97.1771|m
GGG|Gregg County Airport|Longview|32.3867|-94.7153|m
GLH|Greenville Mid-Delta Airport|Greenville|33.4844|-90.985|m
GPT|Gulfport-Biloxi International Airport|Gulfport|30.4133|-89.072|m
GRB|Austin Straubel International Airport|Green Bay|44.4826|-88.1239|m
GRI|Grand Island Airport|Grand Island|40.9672|-98.3067|m
GRK|Killeen Regional Airport|Killeen|31.0618|-97.8209|m
GTR|Golden Triangle Regional Airport|Columbus|33.45|-88.6|m
HIB|Chisholm Airport|Hibbing|47.3886|-92.8386|m
HON|Howes Airport|Huron|44.3836|-98.2264|m
HOT|Memorial Field|Hot Springs|34.4789|-93.0961|m
HOU|William P. Hobby Airport|Houston|29.6452|-95.2752|l
HRL|Valley International Airport|Harlingen|26.229|-97.6539|m
HRO|Boone County Airport|Harrison|36.2645|-93.1543|m
HSV|Huntsville International Airport|Huntsville|34.6356|-86.7742|m|3100
HYS|Hays Municipal Airport|Hays|38.8461|-99.2742|m
IAH|George Bush Intercontinental Airport|Houston|29.9874|-95.3341|l|4800|HOU
ICT|Wichita Dwight D. Eisenhower National Airport|Wichita|37.653|-97.429|m
INL|Falls International Airport|International Falls|48.5631|-93.4042|m
IRK|Kirksville Municipal Airport|Kirksville|40.0925|-92.5439|m
JAN|Jackson-Evers International Airport|Jackson|32.3099|-90.075|m
JBR|Jonesboro Airport|Jonesboro|35.83|-90.6483|m
JLN|Joplin Airport|Joplin|37.1497|-94.4978|m
JMS|Jamestown Regional Airport|Jamestown|46.93|-98.6783|m
LAW|Lawton-Fort Sill Regional Airport|Lawton|34.5697|-98.4161|m
LBB|Lubbock Preston Smith International Airport|Lubbock|33.6666|-101.8224|m
LBF|Lee Bird Field|North Platte|41.1262|-100.68|m
LBL|Liberal Municipal Airport|Liberal|37.0444|-100.9606|m
LCH|Lake Charles Regional Airport|Lake Charles|30.1232|-93.2211|m
LFT|Lafayette Regional Airport|Lafayette|30.2085|-91.9933|m
LIT|Bill and Hillary Clinton National Airport|Little Rock|34.7274|-92.2214|m
LNK|Lincoln Airport|Lincoln|40.8474|-96.7658|m|3300
LRD|Laredo International Airport|Laredo|27.5437|-99.4551|m
LSE|La Crosse Regional Airport|La Crosse|43.8752|-91.2643|m
MAF|Midland International Airport|Midland|31.9371|-102.2082|m
MCI|Kansas City International Airport|Kansas City|39.3021|-94.7132|l|3900
MCK|Mc Cook Airport|McCook|40.2067|-100.5905|m
MCW|Mason City Airport|Mason City|43.1569|-93.3294|m
MDW|Chicago Midway International Airport|Chicago|41.7858|-87.7519|l||CHI
MEI|Key Field|Meridian|32.3372|-88.7492|m
MEM|Memphis International Airport|Memphis|35.0409|-89.9715|l|3900
MFE|McAllen International Airport|McAllen|26.1813|-98.2398|m
MGM|Montgomery Regional Airport|Montgomery|32.305|-86.3903|m
MHK|Manhattan Regional Airport|Manhattan|39.1422|-96.6689|m
MKE|Milwaukee Mitchell International Airport|Milwaukee|42.9452|-87.8985|l|3100
MKL|McKellar–Sipes Regional Airport|Jackson|35.6014|-88.9153|m
MLI|Quad City International Airport|Moline|41.4539|-90.5061|m
MLU|Monroe Regional Airport|Monroe|32.5118|-92.0437|m
MOB|Mobile Regional Airport|Mobile|30.6925|-88.2452|m
MOT|Minot International Airport|Minot|48.2563|-101.2915|m
MSL|Northwest Alabama Regional Airport|Muscle Shoals|34.7486|-87.6161|m
MSN|Dane County Regional Airport|Madison|43.1364|-89.3465|m
MSP|Minneapolis-St. Paul International Airport|Minneapolis|44.8796|-93.2194|l|3600|Saint Paul, Twin Cities
MSY|Louis Armstrong New Orleans International Airport|New Orleans|29.9973|-90.263|l|3400
MWA|Veterans Airport of Southern Illinois|Marion|37.7519|-89.0164|m
OKC|OKC Will Rogers International Airport|Oklahoma City|35.3956|-97.5961|m
OMA|Eppley Airfield|Omaha|41.2996|-95.8997|m
ORD|O'Hare International Airport|Chicago|41.9781|-87.9129|l|4500|CHI
OWB|Owensboro–Daviess County Airport|Owensboro|37.7408|-87.1658|m
PAH|Barkley Regional Airport|Paducah|37.0611|-88.7725|m
PIA|General Wayne A. Downing Peoria International Airport|Peoria|40.6664|-89.6901|m
PIB|Hattiesburg-Laurel Regional Airport|Laurel|31.4675|-89.3367|m
PIR|Pierre Regional Airport|Pierre|44.3804|-100.2932|m
PNS|Pensacola International Airport|Pensacola|30.4759|-87.1942|m
PWK|Chicago Executive Airport|Chicago|42.1142|-87.9017|m
RFD|Chicago Rockford International Airport|Chicago|42.2017|-89.0954|m
RHI|Oneida County Airport|Rhinelander|45.6257|-89.4625|m
RST|Rochester International Airport|Rochester|43.9081|-92.5041|m
SAT|San Antonio International Airport|San Antonio|29.5373|-98.4706|l|3100
SGF|Springfield-Branson National Airport|Springfield|37.2467|-93.3914|m
SHV|Shreveport Regional Airport|Shreveport|32.4455|-93.8254|m
SJT|San Angelo Regional Airport|San Angelo|31.3597|-100.4944|m
SLN|Salina Regional Airport|Salina|38.7908|-97.6525|m
SPI|Abraham Lincoln Capital Airport|Springfield|39.8442|-89.6789|m
SPS|Sheppard Air Force Base|Wichita Falls|33.9871|-98.4946|m|3700
STC|St. Cloud Municipal Airport|Saint Cloud|45.5456|-94.0578|m
STL|St. Louis Lambert International Airport|St. Louis|38.7493|-90.3748|l|4800|Saint Louis
SUX|Sioux Gateway Airport|Sioux City|42.4019|-96.3842|m
SWO|Stillwater Regional Airport|Stillwater|36.1589|-97.0856|m
TBN|Forney Army Air Field|Fort Leonard Wood|37.7414|-92.1406|m
TUL|Tulsa International Airport|Tulsa|36.2004|-95.8874|l|3100
TUP|Tupelo Regional Airport|Tupelo|34.2681|-88.7699|m
TVF|Thief River Falls Regional Airport|Thief River Falls|48.0661|-96.185|m
TXK|Texarkana Municipal Airport|Texarkana|33.4564|-93.9892|m
TYR|Tyler Pounds Regional Airport|Tyler|32.3516|-95.4101|m
UIN|Quincy Regional Airport|Quincy|39.9442|-91.1972|m
VCT|Victoria Regional Airport|Victoria|28.8511|-96.9144|m
VPS|Destin Fort Walton Beach Airport|Destin|30.4891|-86.5298|m|3200
XNA|Northwest Arkansas Regional Airport|Fayetteville|36.2818|-94.3068|m
XWA|Williston Basin International Airport|Williston|48.2597|-103.7506|m`,
  'US America/Denver': `
ABQ|Albuquerque International Sunport|Albuquerque|35.0332|-106.6035|m|3800
AIA|Alliance Municipal Airport|Alliance|42.0517|-102.8067|m
ALS|San Luis Valley Regional Airport|Alamosa|37.4367|-105.8667|m
APA|Centennial Airport|Denver|39.5721|-104.8487|m
ASE|Aspen/Pitkin County Airport|Aspen|39.2197|-106.8647|m
BFF|Western Nebraska Regional Airport|Scottsbluff|41.8685|-103.5908|m
BIL|Billings Logan International Airport|Billings|45.8034|-108.5372|m
BJC|Rocky Mountain Metropolitan Airport|Denver|39.9104|-105.1172|m
BTM|Bert Mooney Airport|Butte|45.9511|-112.4939|m
BZN|Bozeman Yellowstone International Airport|Bozeman|45.7777|-111.1603|m
CDC|Cedar City Regional Airport|Cedar City|37.7025|-113.0961|m
CDR|Chadron Airport|Chadron|42.835|-103.0978|m
CEZ|Montezuma County Airport|Cortez|37.3028|-108.6272|m
CNM|Cavern City Air Terminal|Carlsbad|32.3372|-104.2628|m
CNY|Canyonlands Regional Airport, Moab|Moab|38.7594|-109.7461|m
COD|Yellowstone Regional Airport|Cody|44.5158|-109.0275|m
COS|Colorado Springs Airport|Colorado Springs|38.8015|-104.701|m|3900
CPR|Casper/Natrona County International Airport|Casper|42.9086|-106.4625|m
CVN|Clovis Regional Airport|Clovis|34.4272|-103.0789|m
CYS|Cheyenne Regional Airport|Cheyenne|41.1558|-104.8167|m
DEN|Denver International Airport|Denver|39.859|-104.673|l|6600
DIK|Dickinson Regional Airport|Dickinson|46.8015|-102.7932|m
DRO|Durango-La Plata County Airport|Durango|37.16|-107.7511|m
EGE|Eagle County Airport|Eagle|39.6399|-106.9135|m
ELP|El Paso International Airport|El Paso|31.8039|-106.376|m|3300
FCA|Glacier Park International Airport|Kalispell|48.3073|-114.2532|m
GCC|Campbell County Airport|Gillette|44.3464|-105.5327|m
GDV|Dawson Community Airport|Glendive|47.1389|-104.8069|m
GGW|Glasgow International Airport|Glasgow|48.2146|-106.6005|m
GJT|Grand Junction Regional Airport|Grand Junction|39.1227|-108.5283|m
GTF|Great Falls International Airport|Great Falls|47.4819|-111.3564|m
GUC|Gunnison–Crested Butte Regional Airport|Gunnison|38.5339|-106.9389|m
GUP|Gallup Municipal Airport|Gallup|35.5111|-108.7867|m
HDN|Yampa Valley Airport|Hayden|40.4848|-107.2208|m
HLN|Helena Regional Airport|Helena|46.6105|-111.9902|m
HOB|Lea County Airport|Hobbs|32.6886|-103.2169|m
HVR|Havre City County Airport|Havre|48.5444|-109.7611|m
JAC|Jackson Hole Airport|Jackson|43.6028|-110.7361|m
LAR|General Brees Field|Laramie|41.3136|-105.6731|m
LRU|Las Cruces Municipal Airport|Las Cruces|32.2908|-106.9217|m
LWT|Lewistown Municipal Airport|Lewistown|47.0511|-109.4711|m
MLS|Miles City Airport|Miles City|46.4306|-105.8806|m
MSO|Missoula Montana Airport|Missoula|46.919|-114.0832|m
MTJ|Montrose Regional Airport|Montrose|38.5117|-107.8905|m|3100
OGD|Ogden Municipal Airport|Ogden|41.1964|-112.0108|m
OLF|Wolf Point International Airport|Wolf Point|48.0947|-105.5664|m
PUB|Pueblo Memorial Airport|Pueblo|38.2928|-104.5035|m
PVU|Provo Airport|Provo|40.2181|-111.7222|m
RAP|Rapid City Regional Airport|Rapid City|44.0376|-103.0612|m
RIW|Riverton Airport|Riverton|43.0644|-108.4569|m
RKS|Southwest Wyoming Regional Airport|Rock Springs|41.598|-109.0721|m
ROW|Roswell International Air Center|Roswell|33.3012|-104.525|m|3100
SAF|Santa Fe Regional Airport|Santa Fe|35.6175|-106.0883|m
SDY|Richland Municipal Airport|Sidney|47.7069|-104.1919|m
SGU|St. George Regional Airport|Saint George|37.0326|-113.5102|m
SHR|Sheridan Airport|Sheridan|44.7742|-106.9772|m
SLC|Salt Lake City International Airport|Salt Lake City|40.7902|-111.9807|l|4100
SVC|Grant County Airport (New Mexico)|Silver City|32.6319|-108.1539|m
TEX|Telluride Regional Airport|Telluride|37.9535|-107.901|m
TSM|Taos Airport|Taos|36.4592|-105.6753|m
VEL|Vernal Regional Airport|Vernal|40.4389|-109.5103|m
WYS|Yellowstone Airport|West Yellowstone|44.6884|-111.1176|m`,
  'US America/Detroit': `
APN|Alpena County Regional Airport|Alpena|45.0817|-83.5558|m
AZO|Kalamazoo Battle Creek International Airport|Kalamazoo|42.24|-85.5566|m
CIU|Chippewa County International Airport|Sault Ste. Marie|46.2471|-84.4741|m
CMX|Houghton County Memorial Airport|Hancock|47.1678|-88.4864|m
ESC|Delta County Airport|Escanaba|45.7254|-87.0982|m
FNT|Bishop International Airport|Flint|42.9628|-83.7461|m
GRR|Gerald R. Ford International Airport|Grand Rapids|42.885|-85.5297|m
LAN|Capital Region International Airport|Lansing|42.7756|-84.5891|m
MBL|Blacker Airport|Manistee|44.2739|-86.2533|s
MBS|MBS International Airport|Saginaw|43.5345|-84.0784|m
MKG|Muskegon Airport|Muskegon|43.1706|-86.2375|m
MQT|Sawyer International Airport|Marquette|46.3536|-87.3953|m
PLN|Emmet County Airport|Pellston|45.5708|-84.7928|m
TVC|Cherry Capital Airport|Traverse City|44.7376|-85.5796|m`,
  'US America/Indiana/Indianapolis': `
FWA|Fort Wayne International Airport|Fort Wayne|40.9769|-85.2008|m
IND|Indianapolis International Airport|Indianapolis|39.7141|-86.2957|l|3900
LAF|Purdue University Airport|Lafayette|40.4119|-86.9336|m
SBN|South Bend International Airport|South Bend|41.7006|-86.3133|m`,
  'US America/Juneau': `
GST|Gustavus Airport|Gustavus|58.4233|-135.7037|m
HNH|Hoonah Airport|Hoonah|58.0986|-135.4118|s
HNS|Haines Municipal Airport|Haines|59.2462|-135.5292|m
JNU|Juneau International Airport|Juneau|58.3593|-134.5834|m
KLW|Klawock Airport|Klawock|55.5792|-133.076|m
PSG|Petersburg Municipal Airport|Petersburg|56.8042|-132.9425|m
SGY|Skagway Airport|Skagway|59.4606|-135.3156|s`,
  'US America/Kentucky/Louisville': `
SDF|Louisville Muhammad Ali International Airport|Louisville|38.1735|-85.7395|l|3300`,
  'US America/Los_Angeles': `
ACV|California Redwood Coast-Humboldt County Airport|Arcata|40.9709|-124.1069|m
ALW|Walla Walla Regional Airport|Walla Walla|46.0947|-118.2911|m
BFI|King County International Airport|Seattle|47.5302|-122.3023|m
BFL|Meadows Field Airport|Bakersfield|35.4375|-119.0553|m
BIH|Bishop Airport|Bishop|37.3733|-118.365|m
BLI|Bellingham International Airport|Bellingham|48.7957|-122.5327|m
BUR|Hollywood Burbank Airport|Burbank|34.2029|-118.3593|l
CCR|Buchanan Field|Concord|37.9889|-122.0556|m
CEC|Del Norte County Regional Airport|Crescent City|41.78|-124.2358|m
CLD|McClellan-Palomar Airport|San Diego|33.1273|-117.2789|m
CLM|William R. Fairchild International Airport|Port Angeles|48.1187|-123.4972|m
EAT|Pangborn Memorial Airport|Wenatchee|47.3997|-120.2078|m
EKO|Elko Airport|Elko|40.8239|-115.7897|m
ESD|Orcas Island Airport|Eastsound|48.7083|-122.9125|m
EUG|Eugene Airport|Eugene|44.1192|-123.212|m
FAT|Fresno Yosemite International Airport|Fresno|36.7696|-119.7202|m
FRD|Friday Harbor Airport|Friday Harbor|48.5248|-123.0265|m
GEG|Spokane International Airport|Spokane|47.6251|-117.5376|m
HHR|Hawthorne Municipal Airport|Hawthorne|33.922|-118.3352|m
IPL|Imperial County Airport|Imperial|32.8348|-115.5741|m
LAS|Harry Reid International Airport|Las Vegas|36.0795|-115.1462|l|3800|McCarran
LAX|Los Angeles International Airport|Los Angeles|33.9434|-118.4072|l|4100|LA
LGB|Long Beach Airport|Long Beach|33.8182|-118.1445|m
LMT|Crater Lake Klamath Regional Airport|Klamath Falls|42.1631|-121.7358|m
LWS|Lewiston-Nez Perce County Regional Airport|Lewiston|46.3747|-117.0144|m
MCE|Merced Municipal Airport|Merced|37.2847|-120.5128|m
MFR|Rogue Valley International-Medford Airport|Medford|42.369|-122.8731|m
MHR|Mather Airport|Sacramento|38.5539|-121.298|m
MMH|Mammoth Lakes Airport|Mammoth Lakes|37.624|-118.8385|s
MRY|Monterey Regional Airport|Monterey|36.5873|-121.8508|m
OAK|Metropolitan Oakland International Airport|Oakland|37.7209|-122.2185|l|3700
OLM|Olympia Regional Airport|Olympia|46.9671|-122.8925|m
ONT|Ontario International Airport|Los Angeles|34.056|-117.603|l|3400
OTH|Southwest Oregon Regional Airport|North Bend|43.4162|-124.2459|m
PAE|Seattle Paine Field International Airport|Seattle|47.9097|-122.2856|m
PDT|Eastern Oregon Regional Airport|Pendleton|45.693|-118.8432|m
PDX|Portland International Airport|Portland|45.5893|-122.594|l|3800
PSC|Tri-Cities Airport|Pasco|46.2591|-119.1152|m
PSP|Palm Springs International Airport|Palm Springs|33.823|-116.5084|m
PUW|Pullman–Moscow Regional Airport|Pullman|46.7447|-117.105|m
RDD|Redding Municipal Airport|Redding|40.5058|-122.2999|m
RDM|Roberts Field Redmond Municipal Airport|Redmond|44.2524|-121.1601|m
RIV|March Air Reserve Base|Riverside|33.8807|-117.2595|m|3100
RNO|Reno/Tahoe International Airport|Reno|39.4987|-119.768|l|3200
SAN|San Diego International Airport|San Diego|32.7336|-117.1897|l
SBA|Santa Barbara Municipal Airport|Santa Barbara|34.4255|-119.8446|m
SBD|San Bernadino International Airport|San Bernardino|34.0985|-117.2429|m
SBP|San Luis Obispo County Regional Airport|San Luis Obispo|35.2391|-120.6406|m
SCK|Stockton Metropolitan Airport|Sacramento|37.8944|-121.2392|m
SEA|Seattle-Tacoma International Airport|Seattle|47.4475|-122.313|l|3400
SFO|San Francisco International Airport|San Francisco|37.6202|-122.3759|l|3400
SJC|Norman Y. Mineta San Jose International Airport|San Jose|37.363|-121.9285|l|3200
SLE|McNary Field|Salem|44.9098|-123.002|m
SMF|Sacramento International Airport|Sacramento|38.6954|-121.5908|l|3200
SMX|Santa Maria Public Airport|Santa Maria|34.905|-120.4578|m
SNA|John Wayne Airport|Santa Ana|33.6744|-117.8688|l||Orange County
SQL|San Carlos Airport|San Carlos|37.5119|-122.2495|m
STS|Charles M. Schulz–Sonoma County Airport|Santa Rosa|38.51|-122.8067|m
SUU|Travis Air Force Base|Fairfield|38.2626|-121.9275|m|4400
TIW|Tacoma Narrows Airport|Tacoma|47.2676|-122.5765|m
TKF|Truckee Tahoe Airport|Truckee|39.3179|-120.1405|m
VNY|Van Nuys Airport|Los Angeles|34.2102|-118.4902|m
YKM|Yakima Air Terminal|Yakima|46.5669|-120.5378|m`,
  'US America/Menominee': `
IMT|Ford Airport|Iron Mountain|45.8156|-88.1142|m
IWD|Gogebic–Iron County Airport|Ironwood|46.5256|-90.1317|s`,
  'US America/Metlakatla': `
ANN|Annette Island Airport|Annette Island|55.0369|-131.5706|m`,
  'US America/New_York': `
ABE|Lehigh Valley International Airport|Allentown|40.6516|-75.4344|m
ABY|Southwest Georgia Regional Airport|Albany|31.5322|-84.1961|m
ACK|Nantucket Memorial Airport|Nantucket|41.2567|-70.0597|m
ACY|Atlantic City International Airport|Atlantic City|39.4507|-74.5722|m
ADW|Andrews Air Force Base|Camp Springs|38.8111|-76.8671|l|3100
AGS|Augusta Regional Airport|Augusta|33.3737|-81.9734|m
AHN|Athens-Ben Epps Airport|Athens|33.952|-83.3247|m
ALB|Albany International Airport|Albany|42.7453|-73.8096|m
AOO|Altoona Airport|Martinsburg|40.2972|-78.32|m
APF|Naples Airport|Naples|26.1528|-81.7753|m
ART|Watertown International Airport|Watertown|43.9908|-76.0214|m
ATL|Hartsfield-Jackson Atlanta International Airport|Atlanta|33.6335|-84.4267|l|4000
AUG|Augusta State Airport|Augusta|44.3181|-69.7967|m
AVL|Asheville Regional Airport|Asheville|35.4351|-82.5373|m
AVP|Wilkes-Barre/Scranton International Airport|Scranton|41.3367|-75.7306|m
BDL|Bradley International Airport|Hartford|41.9408|-72.6836|l
BDR|Bridgeport Igor I. Sikorsky Memorial Airport|Bridgeport|41.1642|-73.1244|m
BED|Laurence G. Hanscom Field|Bedford|42.4708|-71.29|m
BFD|Bradford Regional Airport|Bradford|41.8022|-78.6394|m
BGM|Greater Binghamton Airport|Binghamton|42.2085|-75.9829|m
BGR|Bangor International Airport|Bangor|44.8087|-68.8178|m
BHB|Hancock County-Bar Harbor Airport|Bar Harbor|44.4489|-68.3617|m
BID|Block Island State Airport|Block Island|41.1694|-71.5796|s
BKW|Raleigh County Memorial Airport|Beckley|37.7819|-81.1242|m
BLF|Mercer County Airport (West Virginia)|Bluefield|37.2958|-81.2081|m
BOS|Logan International Airport|Boston|42.3635|-71.0064|l|3200
BQK|Brunswick Golden Isles Airport|Brunswick|31.2588|-81.4665|m
BTV|Burlington International Airport|Burlington|44.469|-73.1553|m
BUF|Buffalo Niagara International Airport|Buffalo|42.9392|-78.7312|l
BWI|Baltimore/Washington International Thurgood Marshall Airport|Washington|39.1743|-76.6711|l|3100|WAS, Washington DC
CAE|Columbia Metropolitan Airport|Columbia|33.9469|-81.125|m
CAK|Akron-Canton Regional Airport|Akron|40.915|-81.4358|m
CHA|Chattanooga Metropolitan Airport|Chattanooga|35.0369|-85.1978|m
CHO|Charlottesville Albemarle Airport|Charlottesville|38.1394|-78.4493|m
CHS|Charleston International Airport|North Charleston|32.8989|-80.0469|l|3100
CKB|North Central West Virginia Airport|Clarksburg|39.2956|-80.2294|m
CLE|Cleveland Hopkins International Airport|Cleveland|41.408|-81.8529|l|3500
CLT|Charlotte Douglas International Airport|Charlotte|35.2131|-80.9507|l|3600
CMH|John Glenn Columbus International Airport|Columbus|39.9976|-82.8906|l|3100
CRW|Yeager Airport|Charleston|38.3703|-81.5965|m
CSG|Columbus Airport (Georgia)|Columbus|32.5133|-84.9411|m
CVG|Cincinnati/Northern Kentucky International Airport|Cincinnati|39.0496|-84.6652|l|4400
DAB|Daytona Beach International Airport|Daytona Beach|29.1852|-81.0608|m
DAY|James M. Cox Dayton International Airport|Dayton|39.898|-84.2208|m
DCA|Ronald Reagan National Airport|Washington|38.8521|-77.0403|l||WAS, Washington DC
DJT|President Donald J. Trump International Airport|West Palm Beach|26.6825|-80.0931|l|3100|PBI, Palm Beach International
DOV|Dover Air Force Base|Cheswold|39.1286|-75.4642|m
DTW|Detroit Metropolitan Wayne County Airport|Detroit|42.2114|-83.3562|l|4100|DTT
DUJ|DuBois Regional Airport|DuBois|41.1783|-78.8989|m
ELM|Elmira Corning Regional Airport|Elmira|42.163|-76.8959|m
ERI|Erie International Airport|Erie|42.0831|-80.182|m
EWB|New Bedford Airport|New Bedford|41.6769|-70.9592|m
EWN|Coastal Carolina Regional Airport|New Bern|35.0725|-77.0432|m
EWR|Newark Liberty International Airport|New York City|40.6894|-74.1701|l|3300|NYC, New York, Nueva York
EYW|Key West International Airport|Key West|24.5536|-81.755|m
FAY|Fayetteville Regional Airport|Fayetteville|34.9913|-78.8872|m
FLL|Fort Lauderdale-Hollywood International Airport|Fort Lauderdale|26.0713|-80.1502|l|3300
FLO|Florence Airport|Florence|34.1889|-79.7244|m
FRG|Farmingdale Republic Airport|Farmingdale|40.7333|-73.4167|m
FXE|Fort Lauderdale Executive Airport|Fort Lauderdale|26.1966|-80.1715|m
GNV|Gainesville Regional Airport|Gainesville|29.6861|-82.2768|m
GSO|Piedmont Triad International Airport|Greensboro|36.1053|-79.9373|m
GSP|Greenville-Spartanburg International Airport|Greenville|34.8906|-82.2171|m
HGR|Hagerstown Regional Airport|Hagerstown|39.7078|-77.73|m
HHH|Hilton Head Airport|Hilton Head|32.2226|-80.697|m
HPN|Westchester County Airport|Westchester County|41.0687|-73.7039|m
HTS|Huntington Tri-State Airport|Huntington|38.3669|-82.5561|m
HVN|Tweed–New Haven Regional Airport|New Haven|41.2653|-72.8883|m
HYA|Cape Cod Gateway Airport|Hyannis|41.6658|-70.2806|m
IAD|Washington Dulles International Airport|Washington|38.9473|-77.4554|l|4600|WAS, Washington DC
IAG|Niagara Falls International Airport|Niagara Falls|43.1098|-78.9504|m
ILG|New Castle Airport|Wilmington|39.6783|-75.6075|m
ILM|Wilmington International Airport|Wilmington|34.2671|-77.9106|m
ILN|Wilmington Airpark|Wilmington|39.4333|-83.7911|m
IPT|Williamsport Regional Airport|Williamsport|41.2422|-76.9206|m
ISP|Long Island MacArthur Airport|Islip|40.7893|-73.0975|m
ITH|Ithaca Tompkins Regional Airport|Ithaca|42.4903|-76.4636|m
JAX|Jacksonville International Airport|Jacksonville|30.4941|-81.6827|l|3300
JFK|John F. Kennedy International Airport|New York City|40.6456|-73.7859|l|4200|NYC, New York, Nueva York
JST|Cambria County Airport|Johnstown|40.3167|-78.8344|m
LAL|Lakeland Linder International Airport|Lakeland|27.9889|-82.0147|m
LBE|Arnold Palmer Regional Airport|Latrobe|40.2729|-79.4086|m
LCK|Rickenbacker International Airport|Columbus|39.818|-82.9355|m
LEB|Lebanon Municipal Airport|Lebanon|43.6245|-72.2989|m
LEX|Blue Grass Airport|Lexington|38.0376|-84.5979|m
LGA|LaGuardia Airport|New York City|40.7744|-73.8713|l||NYC, New York, Nueva York
LNS|Lancaster Airport (Pennsylvania)|Lancaster|40.1211|-76.2997|m
LUK|Cincinnati Municipal Lunken Airport|Cincinnati|39.103|-84.4269|m
LWB|Greenbrier Valley Airport|Lewisburg|37.8597|-80.3986|m
LYH|Preston-Glenn Field|Lynchburg|37.3269|-79.2011|m
MCN|Middle Georgia Regional Airport|Macon|32.6893|-83.6498|m
MCO|Orlando International Airport|Orlando|28.4309|-81.3068|l|4300
MDT|Harrisburg International Airport|Harrisburg|40.196|-76.7561|m
MGW|Morgantown Airport|Morgantown|39.6428|-79.9158|m
MHT|Manchester Boston Regional Airport|Manchester|42.9279|-71.4384|m
MIA|Miami International Airport|Miami|25.794|-80.2922|l|4000
MLB|Orlando Melbourne International Airport|Melbourne|28.102|-80.6454|m
MMU|Morristown Municipal Airport|Morristown|40.7952|-74.4211|m
MSS|Massena International Airport|Massena|44.9378|-74.8467|m
MTP|Sky Portal Airport|Montauk|41.0744|-71.9236|s
MVY|Martha's Vineyard Airport|Martha's Vineyard Island|41.3921|-70.6141|l
MYR|Myrtle Beach International Airport|Myrtle Beach|33.6827|-78.9229|m
NPT|Newport State Airport|Newport|41.5308|-71.2825|s
OAJ|Albert J Ellis Airport|Jacksonville|34.8304|-77.6058|m
OGS|Ogdensburg Airport|Ogdensburg|44.6817|-75.4658|m
OPF|Opa-locka Executive Airport|Miami|25.9086|-80.2744|m
ORF|Norfolk International Airport|Norfolk|36.8986|-76.2063|m
ORH|Worcester Regional Airport|Worcester|42.2692|-71.8744|m
PBG|Plattsburgh International Airport|Plattsburgh|44.6587|-73.4651|m
PDK|DeKalb Peachtree Airport|Atlanta|33.8756|-84.3019|m
PGD|Charlotte County Airport|Punta Gorda|26.9192|-81.9914|m
PGV|Pitt-Greenville Airport|Greenville|35.6333|-77.3853|m
PHF|Newport News/Williamsburg International Airport|Newport News|37.1315|-76.4903|m
PHL|Philadelphia International Airport|Philadelphia|39.8713|-75.244|l|4500
PIE|St. Petersburg-Clearwater International Airport|Tampa|27.9066|-82.6829|m
PIT|Pittsburgh International Airport|Pittsburgh|40.4911|-80.238|l|4600
PKB|Wood County Airport|Parkersburg|39.3456|-81.4389|m
PNE|North Philadelphia Airport|Philadelphia|40.0803|-75.0125|m
PQI|Presque Isle International Airport|Presque Isle|46.685|-68.0475|m
PSM|Portsmouth International Airport at Pease|Boston|43.078|-70.8233|m
PVD|T. F. Green Airport|Providence|41.7223|-71.4283|l
PWM|Portland International Jetport|Portland|43.6454|-70.3125|l
RDG|Reading Regional Airport|Reading|40.3786|-75.9639|m
RDU|Raleigh-Durham International Airport|Durham|35.8792|-78.7876|l|3400
RIC|Richmond International Airport (Byrd Field)|Richmond|37.5057|-77.3164|l
RKD|Knox County Regional Airport|Rockland|44.0592|-69.0981|m
ROA|Roanoke-Blacksburg Regional Airport|Roanoke|37.3205|-79.9704|m
ROC|Greater Rochester International Airport|Rochester|43.1151|-77.6718|m
RSW|Southwest Florida International Airport|Fort Myers|26.5361|-81.7552|l|3400
RUT|Rutland Airport|Rutland|43.5294|-72.9483|m
SAV|Savannah/Hilton Head International Airport|Savannah|32.1287|-81.2037|l
SBY|Wicomico Regional Airport|Salisbury|38.3431|-75.5173|m
SCE|University Park Airport|State College|40.8537|-77.8482|m
SFB|Orlando Sanford International Airport|Orlando|28.779|-81.241|l
SHD|Shenandoah Valley Airport|Shenandoah|38.2639|-78.8967|m
SLK|Adirondack Airport|Saranac Lake|44.3828|-74.2067|m
SRQ|Sarasota Bradenton International Airport|Sarasota|27.3875|-82.5533|m
SWF|Stewart International Airport|New York City|41.4984|-74.101|m
SYR|Hancock International Airport|Syracuse|43.1091|-76.1093|l
TEB|Teterboro Airport|Teterboro|40.8497|-74.0622|m
TLH|Tallahassee International Airport|Tallahassee|30.3958|-84.3444|m
TOL|Toledo Express Airport|Toledo|41.5925|-83.8069|m
TPA|Tampa International Airport|Tampa|27.9781|-82.532|l|3500
TRI|Tri-Cities Regional Airport||36.4719|-82.4073|m
TTN|Trenton-Mercer Airport|Philadelphia|40.2781|-74.8125|m
TYS|McGhee Tyson Airport|Knoxville|35.8056|-83.9897|m
USA|Concord–Padgett Regional Airport|Concord|35.3851|-80.7112|m
UST|St. Augustine Airport|Saint Augustine|29.9593|-81.3378|m
VLD|Valdosta Regional Airport|Valdosta|30.7841|-83.2724|m
VRB|Vero Beach Municipal Airport|Vero Beach|27.6525|-80.4136|m
WRI|McGuire Air Force Base|Fort Dix|40.0146|-74.593|m
WST|Westerly State Airport|Westerly|41.3502|-71.8069|m
YIP|Willow Run Airport|Detroit|42.2333|-83.5333|m`,
  'US America/Phoenix': `
AZA|Phoenix-Mesa Gateway Airport|Phoenix|33.3078|-111.6556|m
FHU|Sierra Vista Municipal Airport/Libby Army Airfield||31.5889|-110.3431|m
FLG|Flagstaff Pulliam Airport|Grand Canyon|35.1378|-111.6717|m
GCN|Grand Canyon National Park Airport|Grand Canyon|35.9519|-112.1475|m
HII|Lake Havasu City Municipal Airport|Lake Havasu City|34.5697|-114.3597|m
PGA|Page Airport|Page|36.9264|-111.4472|m
PHX|Phoenix Sky Harbor International Airport|Phoenix|33.4372|-112.011|l|3400
PRC|Prescott Airport|Prescott|34.65|-112.4242|m
SCF|Scottsdale Airport|Phoenix|33.622|-111.9087|s
SOW|Show Low Airport|Show Low|34.2644|-110.0042|m
TUS|Tucson International Airport|Tucson|32.1207|-110.9374|m
YUM|Yuma International Airport|Yuma|32.6515|-114.6075|m|3600`,
  'US America/Sitka': `
KAE|Kake Sea Plane Base|Kake|56.9614|-133.9105|m
KTN|Ketchikan International Airport|Ketchikan|55.3565|-131.7087|m
SIT|Sitka Airport|Sitka|57.0472|-135.3615|m
WRG|Wrangell Airport|Wrangell|56.4844|-132.3667|m`,
  'US Asia/Jayapura': `
JIO|Ontario International Heliport|Tiakur|-8.1405|127.9071|m`,
  'US Asia/Shanghai': `
JNH|North Park Inn Heliport|Jiaxing|30.6981|120.6631|m`,
  'US Pacific/Honolulu': `
HNL|Daniel K. Inouye International Airport|Honolulu|21.3178|-157.926|l|4000
HNM|Hana Airport|Hana|20.7958|-156.0189|m
ITO|Hilo International Airport|Hilo|19.7146|-155.0396|m
JHM|Kapalua Airport|Kapalua|20.9622|-156.6757|m
KOA|Kona International Airport at Keahole|Kailua-Kona|19.7362|-156.0411|m
LIH|Lihue Airport|Kaua‘i|21.9748|-159.3373|m
LNY|Lanai Airport|Lanai City|20.7901|-156.9505|m
LUP|Kalaupapa Airport|Kalaupapa|21.2111|-156.9744|s
MKK|Molokai Airport|Ho‘olehua|21.1552|-157.0929|m
MUE|Waimea–Kohala Airport|Waimea|20.0013|-155.668|m
OGG|Kahului Airport|Kahului|20.897|-156.4305|l||Maui`,
  'UY America/Montevideo': `
MVD|Carrasco International Airport|Montevideo|-34.8354|-56.0259|l|3200
PDP|Capitan de Corbeta Carlos A. Curbelo International Airport|Punta del Este|-34.8572|-55.0932|m`,
  'UZ Asia/Samarkand': `
KSQ|Karshi-Khanabad AB|Qarshi|38.835|65.9125|s`,
  'UZ Asia/Tashkent': `
AZN|Andizhan Airport|Andijon|40.7333|72.3|m
BHK|Bukhara Airport|Bukhara|39.775|64.4834|m
FEG|Fergana Airport|Fergana|40.3588|71.745|m
NCU|Nukus Airport|Nukus|42.4892|59.6227|m
NMA|Namangan Airport|Namangan|40.9846|71.5567|s
NVI|Navoi Airport|Navoiy|40.1173|65.1712|m
SKD|Samarkand Airport|Samarkand|39.6962|66.9909|m
TAS|Tashkent International Airport|Tashkent|41.2558|69.2825|l|3300|Toshkent, Ташкент
TMJ|Termez Airport||37.2867|67.3092|m
UGC|Urgench Airport|Urganch|41.5848|60.633|m`,
  'VC America/St_Vincent': `
CIW|Canouan Island Airport|Canouan Island|12.7008|-61.3451|m
MQS|Mustique Airport|Mustique|12.8883|-61.1819|m
SVD|Argyle International Airport|Saint Vincent|13.1564|-61.1503|m
UNI|Union Island Airport|Union Island|12.6001|-61.4119|m`,
  'VE America/Caracas': `
BLA|General Jose Antonio Anzoategui International Airport|Barcelona|10.1109|-64.6924|l|3100
BNS|Barinas Airport|Barinas|8.6181|-70.2211|m
BRM|Barquisimeto Airport|Barquisimeto|10.0463|-69.3598|m
CAJ|Canaima Airport|Canaima|6.2406|-62.8535|m
CCS|Simon Bolivar International Airport|Caracas|10.6045|-66.992|l|3800
CUM|Antonio Jose de Sucre Airport|Cumaná|10.4499|-64.1317|m
CUP|Carupano Airport|Carúpano|10.6589|-63.2625|m
CZE|Coro Airport|Coro|11.4158|-69.6819|m
LRV|Los Roques Airport|Gran Roque Island|11.95|-66.67|s
LSP|Josefa Camejo Airport|Punto Fijo|11.7772|-70.1496|m
MAR|La Chinita International Airport|Maracaibo|10.5556|-71.7235|m
MUN|Jose Tadeo Monagas International Airport|Maturín|9.7494|-63.1569|m
PMV|Santiago Marino International Airport|Porlamar|10.9172|-63.969|m
PYH|Puerto Ayacucho Airport|Puerto Ayacucho|5.62|-67.6061|m
PZO|Manuel Carlos Piar Guayana Airport|Puerto Ordaz|8.2865|-62.7591|m
SOM|San Tome Airport|San Tomé|8.9461|-64.145|m
STD|Mayor Buenaventura Vivas|Santo Domingo|7.5651|-72.0352|m
SVZ|Juan Vicente Gomez International Airport|San Antonio del Táchira|7.8393|-72.4401|m
VIG|El Vigia Airport|El Vigía|8.6241|-71.6728|m
VLN|Arturo Michelena International Airport|Valencia|10.1543|-67.9225|m
VLV|Colonel Antonio Nicolas Briceno Airport|Valera|9.34|-70.5859|m`,
  'VG America/Tortola': `
EIS|Terrance B. Lettsome International Airport|Tortola|18.4444|-64.5371|m
VIJ|Virgin Gorda Airport|Virgin Gorda|18.4503|-64.4277|s`,
  'VI America/St_Thomas': `
STT|Cyril E. King Airport|Saint Thomas Island|18.3375|-64.9694|m
STX|Henry E. Rohlsen Airport|Christiansted|17.7019|-64.7986|m`,
  'VN Asia/Ho_Chi_Minh': `
BMV|Phung-Duc Airport|Buôn Ma Thuột|12.6683|108.12|m
CAH|Ca Mau Airport|Cà Mau|9.1756|105.1794|m
CXR|Cam Ranh International Airport|Nha Trang|11.9964|109.2202|m
DAD|Da Nang International Airport|Da Nang|16.0439|108.199|l|3100
DIN|Dien Bien Airport|Dien Bien Phu|21.3977|103.0057|m
DLI|Lien Khuong Airport|Ðà Lạt|11.753|108.3618|m
HAN|Noi Bai International Airport|Hanoi|21.2207|105.8042|l|3600
HPH|Cat Bi International Airport|Haiphong|20.8233|106.7273|m
HUI|Phu Bai Airport|Huế|16.3982|107.7009|m
PQC|Phu Quoc Airport|Phu Quoc|10.1634|103.998|m
PXU|Pleiku Airport|Pleiku|14.0063|108.009|m
SGN|Tan Son Nhat International Airport|Ho Chi Minh City|10.8176|106.6535|l|3500|Saigon, Sài Gòn, HCMC
TBB|Tuy Hoa Airport|Tuy Hòa|13.0484|109.334|m
THD|Tho Xuan Airport|Thanh Hóa|19.9025|105.4692|s
UIH|Phu Cat Airport|Qui Nhon|13.955|109.0422|m
VCA|Can Tho Airport|Cần Thơ|10.0852|105.7115|m
VCL|Chu Lai International Airport|Chu Lai|15.4139|108.7031|s
VCS|Con Dao Airport|Côn Sơn Island|8.7325|106.6289|m
VDH|Dong Hoi Airport|Đồng Hới|17.515|106.5906|m
VDO|Van Don International Airport|Cẩm Phả|21.1178|107.4142|m
VII|Vinh International Airport|Vinh|18.7389|105.6706|m
VKG|Rach Gia Airport|Rạch Giá|9.9582|105.1327|m`,
  'VU Pacific/Efate': `
CCV|Craig Cove Airport|Craig Cove|-16.265|167.924|s
FTA|Futuna Airport|Futuna|-19.5164|170.232|s
LNB|Lamen Bay Airport|Lamen|-16.5842|168.159|s
LNE|Lonorore Airport|Lonorore|-15.8601|168.1701|s
LOD|Longana Airport|Longana|-15.3067|167.967|s
LPM|Lamap Airport|Lamap|-16.454|167.823|s
NUS|Norsup Airport|Norsup|-16.0797|167.401|s
PBJ|Paama Airport|Paama Island|-16.439|168.257|s
SLH|Sola Airport|Sola|-13.8517|167.537|s
SON|Santo Pekoa International Airport|Luganville|-15.5083|167.2187|m
SSR|Sara Airport|Pentecost Island|-15.473|168.1537|s
TAH|Tanna Airport|Tanna|-19.4584|169.2282|m
TGH|Tongoa Airport|Tongoa Island|-16.8911|168.551|s
VLI|Bauerfield International Airport|Port-Vila|-17.6982|168.3175|l
VLS|Valesdir Airport|Valesdir|-16.8003|168.179|s
WLH|Walaha Airport|Walaha|-15.4129|167.6916|s
ZGU|Gaua Airport|Gaua Island|-14.2201|167.5883|m`,
  'WF Pacific/Wallis': `
FUT|Futuna Island Airport|Futuna Island|-14.3116|-178.0664|m
WLS|Wallis Island Airport|Wallis Island|-13.2383|-176.1995|m`,
  'WS Pacific/Apia': `
APW|Faleolo Airport|Apia|-13.83|-172.008|m`,
  'XK Europe/Belgrade': `
PRN|Pristina International Airport|Pristina|42.5736|21.0356|m`,
  'YE Asia/Aden': `
AAY|Al Ghaydah Airport|Al Ghayz̧ah|16.196|52.1733|m
ADE|Aden International Airport|Aden|12.8295|45.0288|m
GXF|Seiyun Airport|Seiyun|15.9618|48.7871|m
HOD|Hodeidah Airport|Al Ḩudaydah|14.7556|42.9705|m
RIY|Riyan Airport|Mukalla|14.667|49.3737|m
SAH|Sana'a International Airport|Sanaa|15.4736|44.2251|m
SCT|Socotra Airport|Socotra|12.6275|53.9092|m
TAI|Al Janad Airport|Taiz|13.6856|44.1343|m`,
  'YT Indian/Mayotte': `
DZA|Dzaoudzi–Pamandzi International Airport|Pamandzi|-12.8049|45.2821|m`,
  'ZA Africa/Johannesburg': `
BFN|Bram Fischer International Airport|Bloemfontein|-29.0959|26.2975|m
CPT|Cape Town International Airport|Cape Town|-33.9738|18.6044|l|3200|Kaapstad
DUR|King Shaka International Airport|Durban|-29.6144|31.1197|l|4000
ELS|King Phalo Airport|East London|-33.0384|27.8289|m
GRJ|George Airport|George|-34.0015|22.3822|m
HDS|Hoedspruit Airport|Hoedspruit|-24.361|31.0409|s|3500
HLA|Lanseria International Airport|Johannesburg|-25.9359|27.9262|m
JNB|O.R. Tambo International Airport|Johannesburg|-26.1363|28.2473|l|4700|Joburg
KIM|Kimberley Airport|Kimberley|-28.8058|24.7664|m
MBD|Mafikeng Airport|Mmabatho|-25.7984|25.548|m|3400
MGH|Margate Airport|Margate|-30.8583|30.3445|m
MQP|Kruger Mpumalanga International Airport|Mbombela|-25.3849|31.0981|m
PBZ|Plettenberg Bay Airport|Plettenberg Bay|-34.0882|23.3286|m
PHW|Phalaborwa Airport|Phalaborwa|-23.9336|31.1561|m
PLZ|Chief Dawid Stuurman International Airport|Gqeberha|-33.9931|25.6144|m
PTG|Polokwane International Airport|Polokwane|-23.8453|29.4586|m
PZB|Pietermaritzburg Airport|Pietermaritzburg|-29.643|30.3967|m
RCB|Richards Bay Airport|Richards Bay|-28.7406|32.0931|m
SIS|Sishen Airport|Sishen|-27.6492|22.9991|m
UTN|Upington Airport|Upington|-28.3996|21.2632|m|3500
UTT|Mthatha Airport|Mthatha|-31.5463|28.6753|m`,
  'ZM Africa/Lusaka': `
LUN|Kenneth Kaunda International Airport|Lusaka|-15.3308|28.4526|l|3500
LVI|Harry Mwaanga Nkumbula International Airport|Livingstone|-17.8206|25.8222|m
MFU|Mfuwe Airport|Mfuwe|-13.2667|31.9333|m
NLA|Simon Mwansa Kapwepwe International Airport|Ndola|-12.9975|28.6657|m
SLI|Solwezi Airport|Solwezi|-12.1722|26.3667|s`,
  'ZW Africa/Harare': `
BUQ|Bulawayo Joshua Mqabuko Nkomo International Airport|Bulawayo|-20.0149|28.6226|m
HRE|Robert Gabriel Mugabe International Airport|Harare|-17.9318|31.0929|l|3900
VFA|Victoria Falls Airport|Victoria Falls|-18.0931|25.8403|m`,
};
