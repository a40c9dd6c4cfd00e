/** ICAO code|IATA code|name|country, in name order. Sources and licences: docs/data.md. */
export const airlineRows: string = `
CSB|2I|21 Air|US
JYH|AQ|9 Air|CN
ABX|GB|ABX Air|US
WSN|AN|Advanced Air|US
AEE|A3|Aegean Airlines|GR
EIN|EI|Aer Lingus|IE
EOK|RF|Aero K|KR
MNG|M0|Aero Mongolia|MN
AFL|SU|Aeroflot|RU
AEZ|XZ|AeroItalia|IT
BOX|3S|AeroLogic|DE
ARG|AR|Aerolíneas Argentinas|AR
AMX|AM|Aeroméxico|MX
SLI|5D|Aeroméxico Connect|MX
VTM||Aeronaves TSM|MX
KRE|A4|AeroSucre|CO
TNO||Aerotransporte de Carga Union|MX
DAP|V5|Aerovías DAP|CL
RFD||Aerus|MX
AFW|AW|Africa World Airlines|GH
AAW|8U|Afriqiyah Airways|LY
DAH|AH|Air Algérie|DZ
MMD|6I|Air Alsie|DK
ABY|G9|Air Arabia|AE
ADY|3L|Air Arabia Abu Dhabi|AE
RBG|E5|Air Arabia Egypt|EG
MAC|3O|Air Arabia Maroc|MA
KZR|KC|Air Astana|KZ
AWA|2A|Air Astra|BD
ABD|CC|Air Atlanta Icelandic|IS
REU|UU|Air Austral|RE
BTI|BT|Air Baltic|LV
BOT|BP|Air Botswana|BW
VBW|2J|Air Burkina|BF
ABL|BX|Air Busan|KR
MSC|SM|Air Cairo|EG
TPC|TY|Air Calédonie|NC
KHV|K6|Air Cambodia|KH
ACA|AC|Air Canada|CA
ROU|RV|Air Canada Rouge|CA
FWI|TX|Air Caraïbes|GP
SNC|2Q|Air Cargo Carriers|US
CEY|Y2|Air Century|DO
CVA|3C|Air Chathams|NZ
CCA|CA|Air China|CN
CAO|CA|Air China Cargo|CN
CCM|XK|Air Corsica|FR
VRE|HF|Air Cote d'Ivoire|CI
CRQ|YN|Air Creebec|CA
DLA|EN|Air Dolomiti|IT
AEA|UX|Air Europa|ES
AFR|AF|Air France|FR
HOP|A5|Air France Hop|FR
GRL|GL|Air Greenland|GL
CGH|GT|Air Guilin|CN
AHK|LD|Air Hong Kong|HK
AIC|AI|Air India|IN
AXB|IX|Air India Express|IN
AIE|3H|Air Inuit|CA
AJX|NQ|Air Japan|JP
AKL|IK|Air Kiribati|KI
KOR|JS|Air Koryo|KP
AMU|NX|Air Macau|MO
MDG|MD|Air Madagascar|MG
MAU|MK|Air Mauritius|MU
MNE|4O|Air Montenegro|ME
ANZ|NZ|Air New Zealand|NZ
ANG|PX|Air Niugini|PG
ANT|4N|Air North|CA
ANE|YW|Air Nostrum|ES
PST|7P|Air Panama|PA
APK|P4|Air Peace|NG
APZ|YP|Air Premia|KR
SZN|HC|Air Senegal|SN
ASV|RS|Air Seoul|KR
ASL|JU|Air Serbia|RS
SEY|HM|Air Seychelles|SC
SIF|PF|Air Sial|PK
VTA|VT|Air Tahiti|PF
THT|TN|Air Tahiti Nui|PF
ATC|TC|Air Tanzania|TZ
TID|8T|Air Tindi|CA
TSC|TS|Air Transat|CA
ATN|8C|Air Transport International|US
OTC|A6|Air Travel|CN
AVN|NF|Air Vanuatu|VU
AWI|ZW|Air Wisconsin|US
AZW|UM|Air Zimbabwe|ZW
AXM|AK|AirAsia|MY
XAX|D7|AirAsia X|MY
ABQ|PA|Airblue|PK
BNE|7B|AirBorneo|MY
ACI|SB|Aircalin|NC
ADO|HD|AIRDO|JP
AXE|ED|AirExplore|SK
HFA|E2|airHaifa|IL
XAK|P2|Airkenya Express|KE
LNK|4Z|Airlink|ZA
ANO|TL|Airnorth|AU
ASP||Airsprint|CA
ATX|T6|AirSWIFT|PH
AWK||Airwork|NZ
AIH|KJ|AirZeta|KR
TKJ|VF|AJet|TR
AKJ|QP|Akasa Air|IN
ASA|AS|Alaska Airlines|US
AER|KO|Alaska Central Express|US
LAV|AP|AlbaStar|ES
ANA|NH|All Nippon Airways|JP
AAY|G4|Allegiant Air|US
LLR|9I|Alliance Air|IN
UTY|QQ|Alliance Airlines|AU
LMU|UJ|AlMasria Universal Airlines|EG
AAH|KH|Aloha Air Cargo|US
AIP|5A|Alpine Air Express|US
DRU|6R|ALROSA|RU
AHX|MZ|Amakusa Airlines|JP
AIA|8R|Amelia|FR
AAL|AA|American Airlines|US
AMF|A8|Ameriflight|US
AJT|M6|Amerijet International|US
AKX|EH|ANA Wings|JP
ANS|O4|Andes Líneas Aéreas|AR
AWG|A2|Anima Wings|RO
DWI|DM|Arajet|DO
AFG|FG|Ariana Afghan Airlines|AF
ARA|W3|Arik Air|NG
AIZ|IZ|Arkia Israel Airlines|IL
AMW|6A|Armenia Airways|AM
AAR|OZ|Asiana Airlines|KR
SKK|KP|ASKY Airlines|TG
TAY|3V|ASL Airlines Belgium|BE
FPO|5O|ASL Airlines France|FR
ABR|AG|ASL Airlines Ireland|IE
ACP|8V|Astral Aviation|KE
TBZ|I3|ATA Airlines|IR
FLI|RC|Atlantic Airways|FO
GTI|5Y|Atlas Air|US
AUK|UI|Auric Air|TZ
AUR|GR|Aurigny Air Services|GG
SHU|HZ|Aurora Airlines|RU
AUA|OS|Austrian Airlines|AT
VXP|XP|Avelo Airlines|US
AVJ|YK|Avia Traffic Company|KG
AVA|AV|Avianca|CO
TPA|QT|Avianca Cargo|CO
LRC|LR|Avianca Costa Rica|CR
GLG|2K|Avianca Ecuador|EC
TAI|TA|Avianca El Salvador|SV
NVD|X9|Avion Express|LT
ROI|9V|Avior Airlines|VE
AHY|J2|Azerbaijan Airlines|AZ
AZO|A4|Azimuth|RU
RZO|S4|Azores Airlines|PT
AZU|AD|Azul Brazilian Airlines|BR
ACN|2F|Azul Conecta|BR
AZV|ZF|Azur Air|RU
CFE|CJ|BA CityFlyer|GB
EFW|A0|BA Euroflyer|GB
BDR|J4|Badr Airlines|SD
BHS|UP|Bahamasair|BS
BAV|QH|Bamboo Airways|VN
BKP|PG|Bangkok Airways|TH
BVN||Baron Aviation Services|US
BTK|ID|Batik Air|ID
MXD|OD|Batik Air Malaysia|MY
BLS|JV|Bearskin Airlines|CA
CBJ|JD|Beijing Capital Airlines|CN
BRU|B2|Belavia Belarusian Airlines|BY
BMJ|CH|Bemidji Airlines|US
BRG|8E|Bering Air|US
BMA|2T|BermudAir|BM
BNL|NB|Berniq Airways|LY
BTN|B3|Bhutan Airlines|BT
BBC|BG|Biman Bangladesh Airlines|BD
IBB|NT|Binter Canarias|ES
BBG|BZ|Blue Bird Airways|GR
BDA|BZ|Blue Dart Aviation|IN
BOV|OB|Boliviana de Aviación|BO
BTQ|4B|Boutique Air|US
BRX|TF|Braathens Regional Airways|SE
MXY|MX|Breeze Airways|US
BAW|BA|British Airways|GB
BEL|SN|Brussels Airlines|BE
BHA|U4|Buddha Air|NP
LZB|FB|Bulgaria Air|BG
BRQ|UZ|Buraq Air|LY
RYS|RR|Buzz|PL
TCV|VR|Cabo Verde Airlines|CV
CAV|MO|Calm Air|CA
CRC|QC|Camair-Co|CM
KME|KR|Cambodia Airways|KH
AKT|5T|Canadian North|CA
CNF|PM|Canary Fly|ES
KAP|9K|Cape Air|US
CGF||Cargoair|BG
CJT|W8|Cargojet Airways|CA
CLX|CV|Cargolux|LU
ICV|C8|Cargolux Italia|IT
BWA|BW|Caribbean Airlines|TT
KRP|V3|Carpatair|RO
CPN|RV|Caspian Airlines|IR
CPA|CX|Cathay Pacific|HK
CAY|KX|Cayman Airways|KY
SRQ|DG|Cebgo|PH
CEB|5J|Cebu Pacific|PH
KEM|5Z|CemAir|ZA
HLF|I9|Central Airlines|CN
GLR|9M|Central Mountain Air|CA
MFX|C6|Centrum Air|UZ
CSW|CS|Chair Airlines|CH
CLG|CE|Chalair Aviation|FR
ICL|5C|Challenge Airlines IL|IL
CGN|9H|Chang'an Airlines|CN
UEA|EU|Chengdu Airlines|CN
CAL|CI|China Airlines|TW
CKK|CK|China Cargo Airlines|CN
CES|MU|China Eastern Airlines|CN
HXA|G5|China Express Airlines|CN
CYZ|CF|China Postal Airlines|CN
CSN|CZ|China Southern Airlines|CN
CSG|CZ|China Southern Airlines Cargo|CN
CUA|KN|China United Airlines|CN
CQN|OQ|Chongqing Airlines|CN
CTV|QG|Citilink|ID
BCY|WX|CityJet|IE
EFY|VE|Clic Air|CO
CMA|2C|CMA CGM Air Cargo|FR
CGZ|GY|Colorful Guizhou Airlines|CN
UCA|C5|CommuteAir|US
CFG|DE|Condor|DE
VTE|LF|Contour Airlines|US
VCV|V0|Conviasa|VE
CMP|CM|Copa Airlines|PA
CAI|XC|Corendon Airlines|TR
CXI|XR|Corendon Airlines Europe|MT
CND|CD|Corendon Dutch Airlines|NL
CPT||Corporate Air|US
CRL|SS|Corsair|FR
CTN|OU|Croatia Airlines|HR
IRO||CSA Air|US
CUB|CU|Cubana de Aviación|CU
CYP|CY|Cyprus Airways|CY
CCD|CA|Dalian Airlines|CN
DNA|DN|Dan Air|RO
DTR|DX|DAT|DK
DNU|R6|DAT LT|LT
DAL|DL|Delta Air Lines|US
DAE|D5|DHL Aero Expreso|PA
DHK|D0|DHL Air UK|GB
DHX|ES|DHL International Aviation ME|BH
OCN|4Y|Discover Airlines|DE
DVR|3R|Divi Divi Air|CW
DTH|SF|Domestic Airlines|DZ
EPA|DZ|Donghai Airlines|CN
DRK|KB|Druk Air|BT
ESR|ZE|Eastar Jet|KR
EAL|2D|Eastern Airlines|US
EZY|U2|easyJet|GB
EJU|EC|easyJet Europe|AT
EZS|DS|easyJet Switzerland|CH
EDW|WK|Edelweiss Air|CH
MSR|MS|Egyptair|EG
ELY|LY|El Al|IL
EAI|EA|Emerald Airlines|IE
UAE|EK|Emirates|AE
CFS|EM|Empire Airlines|US
EDV|9E|Endeavor Air|US
ENT|E4|Enter Air|PL
ENY|MQ|Envoy Air|US
ETR|ES|Estelar|VE
ETH|ET|Ethiopian Airlines|ET
ETD|EY|Etihad Airways|AE
MMZ|YU|EuroAtlantic Airways|PT
BUC|H6|European Air Charter|BG
BCS|QY|European Air Transport Leipzig (DHL)|DE
EWG|EW|Eurowings|DE
EVA|BR|EVA Air|TW
VTS|5V|Everts Air|US
EJM||Executive Jet Management|US
FJW|FN|Fastjet Zimbabwe|ZW
FDX|FX|FedEx Express|US
FJI|FJ|Fiji Airways|FJ
FJA|FJ|Fiji Link|FJ
FIN|AY|Finnair|FI
FFM|FY|Firefly|MY
EXV|8D|FitsAir|LK
FLE|F8|Flair Airlines|CA
LXJ||Flexjet|US
FJO||Flexjet Operations Malta|MT
FBA|IF|Fly Baghdad|IQ
FYC|6Q|Fly Cham|SY
FJL|9P|Fly Jinnah|PK
FRE|FP|Fly Pelican|AU
VAW|F6|Fly2Sky|BG
GOA|IC|FLY91|IN
FAD|F3|flyadeal|SA
AYN|FS|FlyArystan|KZ
FBZ|FO|Flybondi|AR
FDB|FZ|Flydubai|AE
JRE||flyExclusive|US
VQI|VP|Flyme (Villa Air)|MV
KNE|XY|Flynas|SA
FIA|5F|FlyOne|MD
FIE|3F|FlyOne Armenia|AM
FHY|FH|Freebird Airlines|TR
FHM|MI|Freebird Airlines Europe|MT
FRG||Freight Runners Express|US
FBU|BF|French Bee|FR
FFT|F9|Frontier Airlines|US
FDA|JH|Fuji Dream Airlines|JP
FZA|FU|Fuzhou Airlines|CN
GIA|GA|Garuda Indonesia|ID
GZP|4G|Gazpromavia|RU
NMG|9D|Genghis Khan Airlines|CN
TGZ|A9|Georgian Airways|GE
GJT|GW|GetJet Airlines|LT
GXA|G6|GlobalX|US
GJS|G7|GoJet Airlines|US
GLO|G3|Gol Transportes Aéreos|BR
GDC|CN|Grand China Air|CN
GUN|GV|Grant Aviation|US
HGB|HB|Greater Bay Airlines|HK
GFA|GF|Gulf Air|BH
CBG|GX|GX Airlines|CN
HHN|HR|Hahn Air|DE
CHH|HU|Hainan Airlines|CN
HAL|HA|Hawaiian Airlines|US
HBH|NS|Hebei Airlines|CN
JBA|JB|Helijet|CA
OAW|2L|Helvetic Airways|CH
HFY|5K|Hi Fly|PT
HFM|3L|Hi Fly Malta|MT
HIM|H9|Himalaya Airlines|NP
HND|OI|Hinterland Aviation|AU
HYM|H7|HiSky|MD
HYS|H4|HiSky Europe|RO
NTH||Hokkaido Air System|JP
HKC|RH|Hong Kong Air Cargo|HK
CRK|HX|Hong Kong Airlines|HK
HKE|UO|Hong Kong Express Airways|HK
QXE|QX|Horizon Air|US
MML|MR|Hunnu Air|MN
CSQ|II|IBC Airways|US
IBE|IB|Iberia Airlines|ES
IBS|I2|Iberia Express|ES
EVE|E9|Iberojet|ES
IBX|FW|Ibex Airlines|JP
IAN|QI|Ibom Air|NG
ICE|FI|Icelandair|IS
KAR|EO|Ikar|RU
IGO|6E|IndiGo Airlines|IN
AWQ|QZ|Indonesia AirAsia|ID
IWY|JY|InterCaribbean Airways|TC
IAE|IO|IrAero Airlines|RU
IRA|IR|Iran Air|IR
IRC|EP|Iran Aseman Airlines|IR
IRB|B9|Iranair Tours|IR
IAW|IA|Iraqi Airways|IQ
IOS||Isles of Scilly Skybus|GB
ISR|6H|Israir|IL
ITY|AZ|ITA Airways|IT
IZA|I8|Izhavia|RU
JLJ|JL|J-Air|JP
JMA|JM|Jambojet|KE
JAC|JC|Japan Air Commuter|JP
JAL|JL|Japan Airlines|JP
JTA|NU|Japan Transocean Air|JP
JZR|J9|Jazeera Airways|KW
JZA|QK|Jazz Aviation|CA
JDL|JG|JD Airlines|CN
JJA|7C|Jeju Air|KR
JTL||Jet Linx Aviation|US
EXS|LS|Jet2.com|GB
JBU|B6|JetBlue Airways|US
JAT|JA|JetSMART|CL
JES|WJ|JetSMART Argentina|AR
JEC|J6|JetSMART Colombia|CO
JAP|JZ|JetSMART Perú|PE
JST|JQ|Jetstar Airways|AU
JJP|GK|Jetstar Japan|JP
JTD|JP|Jettime|DK
CJX|RY|Jiangxi Air|CN
JNA|LJ|Jin Air|KR
JAV|R5|Jordan Aviation|JO
JSX|XE|JSX|US
DKH|HO|Juneyao Airlines|CN
KMI|8K|K-Mile Air|TH
CKS|K4|Kalitta Air|US
KFS|K9|Kalitta Charters|US
KII|CB|Kalitta Charters II|US
KMF|RQ|Kam Air|AF
KRU|NV|Karun Airlines|IR
KEN|M5|Kenmore Air|US
KQA|KQ|Kenya Airways|KE
LYM|KG|Key Lime Air|US
KFA|FK|KF Cargo|CA
KIS|Y9|Kish Airlines|IR
KLM|KL|KLM|NL
KLC|WA|KLM Cityhopper|NL
KMM|KM|KM Malta Airlines|MT
KAL|KE|Korean Air|KR
KNA|KY|Kunming Airlines|CN
KAC|KU|Kuwait Airways|KW
DJT|B0|La Compagnie|FR
LCO|UC|LAN Cargo|CL
LXP|LU|LAN Express|CL
LAO|QV|Lao Airlines|LA
LLL|LK|Lao Skyway|LA
LER|QL|LASER Airlines|VE
TAM|JJ|LATAM Brasil|BR
LTG|M3|LATAM Cargo Brasil|BR
LAE|L7|LATAM Cargo Colombia|CO
LAN|LA|LATAM Chile|CL
ARE|4C|LATAM Colombia|CO
LNE|XL|LATAM Ecuador|EC
LAP|PZ|LATAM Paraguay|PY
LPE|LP|LATAM Perú|PE
LDA|LW|Lauda Europe|MT
LVL|LL|LEVEL|ES
LAA|LN|Libyan Airlines|LY
LWA|YL|Libyan Wings|LY
GBB|GE|LIFT Airline|ZA
LAM|TM|Linhas Aéreas de Moçambique|MZ
LNI|JT|Lion Air|ID
LOG|LM|Loganair|GB
LHA|GI|Longhao Airlines|CN
SNG|LT|Longjiang Airlines|CN
CDC|GJ|Loong Air|CN
LOT|LO|LOT Polish Airlines|PL
LKE|8L|Lucky Air|CN
DLH|LH|Lufthansa|DE
GEC|LH|Lufthansa Cargo|DE
LHX|VL|Lufthansa City Airlines|DE
CLH|CL|Lufthansa CityLine|DE
LGL|LG|Luxair|LU
LYC|L2|Lynden Air Cargo|US
ECO|8J|Línea Aerea Eco Jet|BO
SRR|DJ|Maersk Air Cargo|DK
IRM|W5|Mahan Air|IR
MWI|3W|Malawian Airlines|MW
MAS|MH|Malaysia Airlines|MY
DQA|Q2|Maldivian|MV
MAY|AL|Malta Air|MT
MDA|AE|Mandarin Airlines|TW
MYP|7Y|Mann Yadanarpon Airlines|MM
MAV|NR|Manta Air|MV
MBU|DI|Marabu Airlines|EE
MPH|MP|Martinair|NL
MRA||Martinaire|US
MAA|M7|MasAir|MX
MAI|L6|Mauritania Airlines International|MR
MGH|4M|Mavi Gok Aviation|TR
NGL|VM|Max Air|NG
MYD|2M|Maya Island Air|BZ
MNS|BM|Medsky Airways|LY
MRJ|JI|Meraj Airlines|IR
ASH|YV|Mesa Airlines|US
MXA|XN|Mexicana|MX
MGL|OM|MIAT Mongolian Airlines|MN
MEA|ME|Middle East Airlines|LB
KXP|WW|MJets Air|MY
MNB|MB|MNG Airlines|TR
MAL||Morningstar Air Express|CA
MTN||Mountain Air Cargo|US
MYU|2Y|My Indo Airlines|ID
MMA|8M|Myanmar Airways International|MM
UBA|UB|Myanmar National Airlines|MM
LKN|IN|NAM Air|ID
NCR|N8|National Airlines|US
QJE|QF|National Jet Systems (QantasLink)|AU
RON|ON|Nauru Airlines|NR
NOS|NO|Neos|IT
RNA|RA|Nepal Airlines|NP
NMA|NE|Nesma Airlines|EG
EJA|1I|NetJets|US
NJE|1I|NetJets Europe|PT
NWK|QF|Network Aviation|AU
NIA|NP|Nile Air|EG
NCA|KZ|Nippon Cargo Airlines|JP
NOK|DD|Nok Air|TH
NRL|N5|Nolinor Aviation|CA
FCM|N7|Nordic Regional Airlines|FI
TYA|Y7|Nordstar Airlines|RU
NWS|N4|Nordwind|RU
NBT|N0|Norse Atlantic Airways|NO
UBT|Z0|Norse Atlantic Airways UK|GB
NAC|NC|Northern Air Cargo|US
NOZ|DY|Norwegian Air Shuttle|NO
NSZ|D8|Norwegian Air Sweden|SE
LBT|BJ|Nouvelair|TN
NYX|OJ|NyxAir|EE
OKA|BK|Okay Airways|CN
OAL|OA|Olympic Air|GR
OMA|WY|Oman Air|OM
OAE|OY|Omni Air International|US
OBS|6O|Orbest|PT
NGK|OC|Oriental Air Bridge|JP
OLA|OF|Overland Airways|NG
PIC|BL|Pacific Airlines|VN
PCO|8P|Pacific Coastal Airline|CA
PIA|PK|Pakistan International Airlines|PK
PVL|PB|PAL Airlines (Canada)|CA
GAP|2P|PAL Express|PH
AZP|ZP|Paranair|PY
PTA|WE|Parata Air|KR
PSC|P6|Pascan Aviation|CA
APJ|MM|Peach|JP
PGT|PC|Pegasus Airlines|TR
PAS|IP|Pelita Air Service|ID
PEV|PE|People's|AT
PAG|YP|Perimeter Aviation|CA
PAL|PR|Philippine Airlines|PH
APG|Z2|Philippines AirAsia|PH
PDT|PT|Piedmont Airlines|US
CNS||PlaneSense|US
PUE|PU|Plus Ultra|ES
TOK|CG|PNG Air|PG
PBD|DP|Pobeda|RU
PAC|PO|Polar Air Cargo|US
APF|HP|populAir|SE
POE|PD|Porter Airlines|CA
PGA|NI|Portugalia|PT
MSA|M4|Poste Air Cargo|IT
PRF|PW|Precision Air|TZ
PVG|P6|Privilege Style|ES
PFZ|P0|Proflight Zambia|ZM
JIA|OH|PSA Airlines|US
QNT|HH|Qanot Sharq|UZ
QFA|QF|Qantas|AU
QLK|QF|QantasLink|AU
QTR|QR|Qatar Airways|QA
QQE|QE|Qatar Executive|QA
QAZ|IQ|Qazaq Air|KZ
QSM|QB|Qeshm Airlines|IR
QDA|QW|Qingdao Airlines|CN
RMY|TH|Raya Airways|MY
RSX|4S|Red Sea Airlines|EG
RWZ|WZ|Red Wings Airlines|RU
RXA|ZL|Regional Express|AU
RPA|YX|Republic Airways|US
RXI|RX|Riyadh Air|SA
SDM|FV|Rossiya|RU
RAM|AT|Royal Air Maroc|MA
RBA|BI|Royal Brunei Airlines|BN
RJA|RJ|Royal Jordanian|JO
RLH|DR|Ruili Airlines|CN
RLU|7R|Rusline|RU
RUC|5R|Rutaca Airlines|VE
RWD|WB|RwandAir|RW
RYA|7S|Ryan Air Services|US
RYR|FR|Ryanair|IE
RUK|RK|Ryanair UK|GB
SBI|S7|S7 Airlines|RU
SFR|FA|Safair|ZA
XLK|F2|Safarilink Aviation|KE
OMS|OV|SalamAir|OM
LRS|RZ|SANSA Airlines|CR
SAT|SP|SATA Air Acores|PT
NSE|9R|SATENA|CO
SVA|SV|Saudia|SA
SAS|SK|Scandinavian Airlines|SE
VSV|DV|SCAT Airlines|KZ
TGW|TR|Scoot|SG
SHI|IS|Sepehran Airlines|IR
SSF|D2|Severstal|RU
CSS|O3|SF Airlines|CN
CDG|SC|Shandong Airlines|CN
CSH|FM|Shanghai Airlines|CN
CSZ|ZH|Shenzhen Airlines|CN
SHA|N9|Shree Airlines|NP
CSC|3U|Sichuan Airlines|CN
AZG|7L|Silk Way West Airlines|AZ
SIA|SQ|Singapore Airlines|SG
SKU|H2|Sky Airline|CL
SKX|H8|Sky Airline Peru|PE
SWM|ZA|Sky Angkor Airlines|KH
SEH|GQ|Sky Express|GR
SHH|DO|Sky High|DO
KYE|GG|Sky Lease Cargo|US
FML|ML|Sky Mali|ML
SWU|BQ|SkyAlps|IT
SKY|BC|Skymark Airlines|JP
SKP|QN|Skytrans Airlines|AU
SQP|PQ|SkyUp Airlines|UA
SEW|OW|Skyward Airlines|KE
SKW|OO|SkyWest Airlines|US
AUL|5N|Smartavia|RU
TVS|QS|Smartwings|CZ
SNJ|6J|Solaseed Air|JP
SOL|IE|Solomon Airlines|SB
SMR|SZ|Somon Air|TJ
SDA|S8|Sounds Air|NZ
SAA|SA|South African Airways|ZA
FDY|9X|Southern Airways Express|US
SWA|WN|Southwest Airlines|US
STW|2S|Southwind|TR
SEJ|SG|Spicejet|IN
CQH|9C|Spring Airlines|CN
SJO|IJ|Spring Japan|JP
SRN|P8|SprintAir|PL
ALK|UL|SriLankan Airlines|LK
SJY|SJ|Sriwijaya Air|ID
SDG|OG|Star Air|IN
SFJ|7G|Star Flyer|JP
SRU|2I|Star Perú|PE
SJX|JX|STARLUX Airlines|TW
SUD|SD|Sudan Airways|SD
SCX|SY|Sun Country Airlines|US
SPQ|9G|Sun PhuQuoc Airways|VN
VKG|DK|Sunclass Airlines|DK
SDR|SR|Sundair|DE
SXS|XQ|SunExpress|TR
YZR|Y8|Suparna Airlines|CN
SJV|IU|Super Air Jet|ID
SLM|PY|Surinam Airways|SR
SWT|WT|Swiftair|ES
SWR|LX|Swiss International Air Lines|CH
AWU|7E|Sylt Air|DE
SYR|RB|Syrian Arab Airlines|SY
TWB|TW|T'Way Air|KR
DTA|DT|TAAG Angola Airlines|AO
TWI|TI|Tailwind Airlines|TR
TAP|TP|TAP Portugal|PT
LCT|YQ|TAR Aerolíneas|MX
TQQ|3T|Tarco Aviation|SD
ROT|RO|Tarom|RO
TFX||Team Global Express|AU
AIQ|FD|Thai AirAsia|TH
TAX|XJ|Thai AirAsia X|TH
THA|TG|Thai Airways International|TH
TLM|SL|Thai Lion Air|TH
TVJ|VZ|Thai Vietjet Air|TH
CTJ|HT|Tianjin Air Cargo|CN
GCR|GS|Tianjin Airlines|CN
TBA|TV|Tibet Airlines|CN
TTW|IT|Tigerair Taiwan|TW
AWC|ZT|Titan Airways|GB
TDR|C3|Trade Air|HR
GPD|TJ|Tradewind Aviation|US
TMW||Trans Maldivian Airways|MV
TRA|HV|Transavia|NL
TVF|TO|Transavia France|FR
TNU|8B|TransNusa|ID
TGU|5U|Transportes Aéreos Guatemaltecos|GT
TGN|IL|Trigana Air Service|ID
TOS|9N|Tropic Air|BZ
TOM|BY|TUI Airways|GB
JAF|TB|TUI fly Belgium|BE
TFL|OR|TUI fly Netherlands|NL
TUI|X3|TUIfly|DE
BLX|6B|TUIfly Nordic|SE
TAR|TU|Tunisair|TN
TUX|UG|TunisAir Express|TN
THY|TK|Turkish Airlines|TR
TUA|T5|Turkmenistan Airlines|TM
CYF|U8|Tus Airways|CY
TJT|T7|Twin Jet|FR
UGD|UR|Uganda Airlines|UG
AUI|PS|Ukraine International Airlines|UA
UIA|B7|Uni Air|TW
UAL|UA|United Airlines|US
NUA|U5|United Nigeria|NG
UPS|5X|UPS Airlines|US
UBD|UD|UR Airlines|IQ
SVR|U6|Ural Airlines|RU
CUH|UQ|Urumqi Air|CN
UBG|BS|US-Bangla Airlines|BD
JUS|U7|USA Jet Airlines|US
UTA|UT|UTair Aviation|RU
UZB|HY|Uzbekistan Airways|UZ
VRH||Varesh Airlines|IR
VFC|0V|VASCO|VN
VNE|AW|Venezolana|VE
VJC|VJ|VietJet Air|VN
HVN|VN|Vietnam Airlines|VN
VAG|VU|Vietravel Airlines|VN
VIR|VS|Virgin Atlantic|GB
VOZ|VA|Virgin Australia|AU
VJT||VistaJet|MT
VIV|VB|Viva (Viva Aerobus)|MX
VOI|Y4|Volaris|MX
VOC|Q6|Volaris Costa Rica|CR
VOS|N3|Volaris El Salvador|SV
VDA|VI|Volga-Dnepr Airlines|RU
VOE|V7|Volotea|ES
VLG|VY|Vueling Airlines|ES
PLM|EB|Wamos Air|ES
WSG|WT|Wasaya Airways|CA
CHB|PN|West Air|CN
SWN||West Atlantic Sweden|SE
NPT||West Atlantic UK|GB
PCM||Westair Industries|US
WST|WU|Western Air|BS
WGN|KD|Western Global Airlines|US
WJA|WS|WestJet|CA
WEN|WR|WestJet Encore|CA
WUP||Wheels Up|US
WHT|WI|White Airways|PT
WIF|WF|Widerøe|NO
WIG||Wiggins Airways|US
WIA|WM|Winair|SX
WRC|7W|Windrose Airlines|UA
RPB|P5|Wingo|CO
WON|IW|Wings Air|ID
WZZ|W6|Wizz Air|HU
WMT|W4|Wizz Air Malta|MT
WUK|W9|Wizz Air UK|GB
WFL|2W|World2Fly|ES
CXA|MF|XiamenAir|CN
XOJ||XO|US
SYL|R3|Yakutia Airlines|RU
LLM|YC|Yamal Airlines|RU
IYE|IY|Yemenia|YE
NYT|YT|Yeti Airlines|NP
HYT|YG|YTO Cargo Airlines|CN
IZG||Zagros Airlines|IR
AZB|ZN|Zambia Airways|ZM
IMX|XM|Zimex Aviation|CH
TZP|ZG|ZIPAIR Tokyo|JP`;
